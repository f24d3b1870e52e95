import OpenAI from 'openai';
import { WorkError } from '../core/log';

const SAFETY_CODES = ['invalid_prompt', 'moderation_blocked', 'content_policy_violation', 'content_filter'];
const TIMEOUT_CODES = ['UND_ERR_CONNECT_TIMEOUT', 'UND_ERR_HEADERS_TIMEOUT', 'UND_ERR_BODY_TIMEOUT'];

/** A code is logged and counted, so anything that could be a sentence is dropped. */
export function asCode(value: unknown): string | undefined {
  return typeof value === 'string' && /^[\w.-]{1,64}$/.test(value) ? value : undefined;
}

/** An error that the model's server sent. It keeps the status and code, but not the message, which can quote a prompt. */
export class ModelError extends WorkError {
  readonly code: string | undefined;

  constructor(
    readonly status: number | undefined,
    sent: unknown,
  ) {
    super('the model answered with an error');
    const { code, type } = Object(sent) as Record<string, unknown>;
    this.code = asCode(code) ?? asCode(type);
  }
}

/** The client and `fetch` each wrap the socket's error in one of their own. */
function networkCodeOf(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  return asCode((error as NodeJS.ErrnoException).code) ?? networkCodeOf(error.cause);
}

/** Whatever a call threw, as the error that the runner logs and takes the failure's reason from. */
export function asWorkError(error: unknown, signal: AbortSignal): unknown {
  if (signal.aborted) return signal.reason;
  if (error instanceof WorkError) return error;
  if (error instanceof OpenAI.APIError && error.status) return new ModelError(error.status, error.error);
  const code = networkCodeOf(error);
  const failure =
    error instanceof OpenAI.APIConnectionTimeoutError || TIMEOUT_CODES.includes(code ?? '')
      ? new WorkError('the model went silent', 'timeout')
      : new WorkError('the call to the model did not complete', 'service', { cause: error });
  return Object.assign(failure, { code });
}

/** Runs a call that the provider's safety system may refuse. */
export async function orBlocked<Result>(signal: AbortSignal, call: () => Promise<Result>): Promise<Result | 'blocked'> {
  try {
    return await call();
  } catch (thrown) {
    const error = asWorkError(thrown, signal);
    if (error instanceof ModelError && SAFETY_CODES.includes(error.code ?? '')) return 'blocked';
    throw error;
  }
}
