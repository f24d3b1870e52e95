import type { MiddlewareHandler } from 'hono';
import { isLoopback, type Settings } from '../settings';
import type { Env } from './api';
import { Refusal } from './errors';

/**
 * Anyone can sign in to a demo, and it may hold a real model key, so no other site may reach it through the
 * user's browser: neither directly (Origin) nor by pointing its own name at loopback (Host).
 */
export function guardOrigins({ production, WEB_ORIGINS }: Settings): MiddlewareHandler<Env> {
  return async (c, next) => {
    const { host = '', origin } = c.env.incoming.headers;
    const listed = origin !== undefined && WEB_ORIGINS.includes(origin);
    const foreign = !isLoopback(host.replace(/:\d+$/, '')) || (origin && origin !== `http://${host}` && !listed);
    if (foreign && !production)
      throw new Refusal('foreign_origin', 'The demo answers only its own pages on localhost.');
    if (!listed) return next();

    // Set on the socket's response, because streams and files bypass Hono's.
    c.env.outgoing.setHeader('Access-Control-Allow-Origin', origin).setHeader('Vary', 'Origin');
    if (c.req.method !== 'OPTIONS') return next();
    return c.body(null, 204, {
      'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
      'Access-Control-Allow-Headers': 'Authorization, Content-Type',
      'Access-Control-Max-Age': '7200',
    });
  };
}
