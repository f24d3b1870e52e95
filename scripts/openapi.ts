import { OpenApiGeneratorV31, type ResponseConfig, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { name, version } from '../package.json';
import { DeltaEvent, EndEvent } from '../services/contract/chat';
import { ERROR_STATUS } from '../services/contract/errors';
import { type Route, ROUTES } from '../services/contract/routes';

const ErrorAnswer = z
  .object({ error: z.object({ code: z.enum(Object.keys(ERROR_STATUS)), message: z.string() }) })
  .meta({ id: 'Error' });
const Event = z.union([DeltaEvent, EndEvent]).meta({ id: 'ReplyEvent' });

function answerOf({ answer, status }: Route): Record<number, ResponseConfig> {
  if (!answer) return { 204: { description: 'Done' } };
  if (answer === 'file') return { 200: { description: 'The image', content: { 'image/*': {} } } };
  if (answer === 'events')
    return {
      200: { description: '`delta` events, then one `end`', content: { 'text/event-stream': { schema: Event } } },
    };
  return { [status ?? 200]: { description: 'The answer', content: { 'application/json': { schema: answer } } } };
}

function describe(operationId: string, route: Route): RouteConfig {
  const { method, path, summary, open, params, query, body } = route;
  return {
    operationId,
    method,
    summary,
    path: path.replace(/:(\w+)/g, '{$1}'),
    security: open ? [] : [{ session: [] }],
    request: { params, query, body: body && { required: true, content: { 'application/json': { schema: body } } } },
    responses: {
      ...answerOf(route),
      default: { description: 'An error', content: { 'application/json': { schema: ErrorAnswer } } },
    },
  };
}

const generator = new OpenApiGeneratorV31([
  {
    type: 'component',
    componentType: 'securitySchemes',
    name: 'session',
    component: { type: 'http', scheme: 'bearer' },
  },
  ...Object.entries(ROUTES).map(([id, route]) => ({ type: 'route' as const, route: describe(id, route) })),
]);
console.log(
  JSON.stringify(
    generator.generateDocument({ openapi: '3.1.0', info: { title: name, version }, servers: [{ url: '/api' }] }),
    null,
    2,
  ),
);
