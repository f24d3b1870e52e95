import { type DestinationStream, type Logger, pino } from 'pino';

export type { Logger };

/** A fault that we name ourselves, so its reason is safe to log. */
export class WorkError extends Error {
  constructor(readonly reason: string) {
    super(reason);
  }
}

/** Messages are left out: those of Drizzle, Google and OpenAI can quote prompts, tokens and keys. */
function describeError(error: unknown): Record<string, unknown> | undefined {
  if (!(error instanceof Error)) return undefined;
  const { code, status, constraint } = error as Error & Record<string, unknown>;
  const reason = error instanceof WorkError ? error.reason : undefined;
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ +at ).*/gm);
  const cause = describeError(error.cause);
  return { type: error.constructor.name, code, status, constraint, reason, at: frames?.slice(0, 4), cause };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, base: undefined, serializers: { error: describeError } }, destination);
}
