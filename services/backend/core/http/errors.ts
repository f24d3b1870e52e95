import type { Context } from 'hono';
import { ERROR_STATUS, type ErrorBody, type ErrorCode } from '../../../contract/errors';
import type { Logger } from '../log';

/** An answer for the caller: its message goes on the wire. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** What belongs to someone else is answered exactly like what does not exist. */
export function notFound(what: string): Refusal {
  return new Refusal('not_found', `There is no such ${what}.`);
}

export function found<Row>([row]: Row[], what: string): Row {
  if (!row) throw notFound(what);
  return row;
}

export function signedOut(): Refusal {
  return new Refusal('signed_out', 'Sign in, and send the token as "Authorization: Bearer <token>".');
}

export function answerError(error: Error, c: Context, log: Logger): Response {
  if (!(error instanceof Refusal)) {
    log.error({ error, method: c.req.method, route: c.req.routePath }, 'a request failed');
    return answerError(new Refusal('internal', 'The server could not do that. Try again.'), c, log);
  }
  const body: ErrorBody = { error: { code: error.code, message: error.message } };
  return c.json(body, ERROR_STATUS[error.code]);
}
