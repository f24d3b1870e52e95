import { request as http, type IncomingMessage } from 'node:http';
import { request as https } from 'node:https';
import { text } from 'node:stream/consumers';

export type StreamedResponse = Response & { incoming: IncomingMessage };

/**
 * A `fetch` for the OpenAI client that leaves a successful body as Node's own stream. A reply comes in hundreds of
 * tiny chunks, and passing each through web streams took about a quarter of the server's CPU.
 */
export async function streamFetch(input: string | URL | Request, init: RequestInit = {}): Promise<StreamedResponse> {
  const url = new URL(input.toString());
  const options = {
    method: init.method,
    headers: Object.fromEntries(new Headers(init.headers)),
    signal: init.signal ?? undefined,
  };
  const incoming = await new Promise<IncomingMessage>((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)(url, options, resolve).on('error', reject).end(init.body);
  });
  const status = incoming.statusCode ?? 500;
  // The client reads an error's body itself.
  return Object.assign(new Response(status < 300 ? null : await text(incoming), { status }), { incoming });
}
