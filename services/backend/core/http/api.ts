import type { ServerResponse } from 'node:http';
import type { HttpBindings } from '@hono/node-server';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { type Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { z } from 'zod';
import { BODY_MAX_BYTES } from '../../../contract/limits';
import type { Route } from '../../../contract/route';
import { authenticate, type Caller } from '../sessions';
import type { Db } from '../db/database';
import { Refusal } from './errors';

export type Env = { Bindings: HttpBindings };

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface Call<R extends Route> {
  user: R['open'] extends true ? undefined : Caller;
  params: Parsed<R['params']>;
  query: Parsed<R['query']>;
  body: Parsed<R['body']>;
  /** Streams and files go straight to the socket, which costs far less than a web stream. */
  response: ServerResponse;
}

type Answer<R extends Route> = R['answer'] extends z.ZodType ? z.output<R['answer']> : void;

const utf8 = new TextDecoder('utf-8', { fatal: true });

const limitBody = bodyLimit({
  maxSize: BODY_MAX_BYTES,
  onError() {
    throw new Refusal('too_large', `The request body is over ${BODY_MAX_BYTES / 1024} KB.`);
  },
});

async function readJson(c: Context): Promise<unknown> {
  try {
    return JSON.parse(utf8.decode(await c.req.arrayBuffer()));
  } catch {
    throw new Refusal('bad_input', 'The request body must be JSON in UTF-8.');
  }
}

function parse(schema: z.ZodType, value: unknown): unknown {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new Refusal('bad_input', faults.join('; '));
}

/** Serves the contract's routes: a handler gets a signed-in caller and valid input, or is never called. */
export class Api {
  readonly hono = new Hono<Env>();

  constructor(private readonly db: Db) {}

  on<R extends Route>(route: R, handle: (call: Call<R>) => Promise<Answer<R>> | Answer<R>): void {
    if (route.body) this.hono.on(route.method, route.path, limitBody);
    this.hono.on(route.method, route.path, async (c) => {
      const response = c.env.outgoing;
      response.setHeader('Cache-Control', 'no-store');
      const answer = await handle({
        user: route.open ? undefined : await authenticate(this.db, c.req.header('Authorization')),
        params: route.params && parse(route.params, c.req.param()),
        query: route.query && parse(route.query, c.req.query()),
        body: route.body && parse(route.body, await readJson(c)),
        response,
      } as Call<R>);
      if (typeof route.answer === 'string') return RESPONSE_ALREADY_SENT;
      return answer ? c.json(answer, route.status ?? 200) : c.body(null, 204);
    });
  }
}
