import { fetch } from 'expo/fetch';
import { ERROR_STATUS, type ErrorBody, type Failure } from '../contract/errors';
import { HEARTBEAT_MS } from '../contract/limits';

/** Empty for the web build, which the server itself serves. */
const API_URL = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '') ?? '';

/** How long a call may be silent. `expo/fetch` has no timeout, and on iOS hangs when a body is cut. */
export const SILENCE_MS = 3 * HEARTBEAT_MS;

export class ApiError extends Error {
  constructor(readonly failure: Failure) {
    super(failure);
  }
}

export function failureOf(error: unknown): Failure {
  return error instanceof ApiError ? error.failure : 'network';
}

/** False when the server said no. True when it may have done the work, or may do it if asked again. */
export function isUncertain(error: unknown): boolean {
  const failure = failureOf(error);
  return failure === 'network' || ERROR_STATUS[failure] >= 500;
}

export interface Credentials {
  token: string;
  /** Ends every call that was made with this token. */
  signal: AbortSignal;
  onRejected(): void;
}

export interface Call {
  method?: string;
  path: string;
  body?: object;
  signal?: AbortSignal;
  onAccepted?(): void;
  onBytes(bytes: Uint8Array): void;
}

type Answer = Awaited<ReturnType<typeof fetch>>;

async function errorOf(response: Answer): Promise<ApiError> {
  // A proxy's error page is not ours, and counts as a network fault.
  const code = ((await response.json()) as Partial<ErrorBody>).error?.code;
  return new ApiError(code && code in ERROR_STATUS ? code : 'internal');
}

export function exchange(
  { method = 'GET', path, body, signal, onAccepted, onBytes }: Call,
  credentials?: Credentials,
): Promise<void> {
  const connection = new AbortController();
  const signals = [signal, credentials?.signal];
  let silence: ReturnType<typeof setTimeout>;
  let giveUp = (): void => {};
  const heard = (): void => {
    clearTimeout(silence);
    silence = setTimeout(giveUp, SILENCE_MS);
  };

  async function talk(): Promise<void> {
    const headers = {
      ...(body && { 'Content-Type': 'application/json' }),
      ...(credentials && { Authorization: `Bearer ${credentials.token}` }),
    };
    const response = await fetch(API_URL + path, {
      method,
      headers,
      body: body && JSON.stringify(body),
      signal: connection.signal,
    });
    if (connection.signal.aborted) return;
    if (response.status === 401) credentials?.onRejected();
    if (!response.ok) throw await errorOf(response);
    onAccepted?.();
    const reader = response.body?.getReader();
    for (;;) {
      heard();
      const chunk = await reader?.read();
      if (!chunk || chunk.done || connection.signal.aborted) return;
      onBytes(chunk.value);
    }
  }

  return new Promise<void>((resolve, reject) => {
    giveUp = () => reject(new ApiError(credentials?.signal.aborted ? 'signed_out' : 'network'));
    if (signals.some((one) => one?.aborted)) return giveUp();
    for (const one of signals) one?.addEventListener('abort', giveUp);
    heard();
    talk().then(resolve, reject);
  })
    .catch((error: unknown) => {
      connection.abort();
      throw error;
    })
    .finally(() => {
      clearTimeout(silence);
      for (const one of signals) one?.removeEventListener('abort', giveUp);
    });
}

export async function requestBytes(
  call: Omit<Call, 'onBytes'>,
  credentials?: Credentials,
): Promise<Uint8Array<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  await exchange({ ...call, onBytes: (bytes) => chunks.push(bytes) }, credentials);
  const whole = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}

export async function requestJson<Value>(call: Omit<Call, 'onBytes'>, credentials?: Credentials): Promise<Value> {
  const bytes = await requestBytes(call, credentials);
  return (bytes.length > 0 ? JSON.parse(new TextDecoder().decode(bytes)) : undefined) as Value;
}
