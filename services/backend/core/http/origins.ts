import type { MiddlewareHandler } from 'hono';
import { isLoopback } from '../settings';
import { Refusal } from './errors';

/**
 * Anyone can sign in to a demo, and it may hold a real model key, so no other site may reach it through the
 * user's browser: neither directly (Origin) nor by pointing its own name at loopback (Host).
 */
export function refuseOtherSites(listedOrigins: string[]): MiddlewareHandler {
  return (c, next) => {
    const host = c.req.header('Host') ?? new URL(c.req.url).host;
    const origin = c.req.header('Origin');
    const knownOrigin = !origin || origin === `http://${host}` || listedOrigins.includes(origin);
    if (knownOrigin && isLoopback(host.replace(/:\d+$/, ''))) return next();
    throw new Refusal('foreign_origin', 'The demo answers only its own pages on localhost.');
  };
}
