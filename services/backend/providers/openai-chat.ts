import { finished } from 'node:stream/promises';
import { createParser } from 'eventsource-parser';
import OpenAI from 'openai';
import { sha256 } from '../core/hash';
import { WorkError } from '../core/log';
import type { Settings } from '../core/settings';
import { isSafetyBlock } from './openai-client';
import { type StreamedResponse, streamFetch } from './stream-fetch';

const DEFAULT_MODEL = 'gpt-6-luna';
const MAX_TOKENS = 4096;
const MAX_EVENT_CHARACTERS = 1_000_000;

export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatCall {
  messages: PromptMessage[];
  userId: string;
  signal: AbortSignal;
  /** Answers false when it has had enough. */
  onText(fragment: string): boolean;
}

type Finish = 'stop' | 'length' | 'blocked';

/** Rejects unless the model itself finished the reply or `onText` cut it. */
export type StreamChat = (call: ChatCall) => Promise<Finish>;

type Chunk = Partial<OpenAI.ChatCompletionChunk> & { error?: object };

const FINISHES: Partial<Record<string, Finish>> = { stop: 'stop', length: 'length', content_filter: 'blocked' };

function finishOf(reason: string): Finish {
  const finish = FINISHES[reason];
  if (!finish) throw new WorkError('unexpected finish reason');
  return finish;
}

/** In place of the SDK's iterator, which costs several promises for each chunk. */
function readEvents({ incoming }: StreamedResponse, onChunk: (chunk: Chunk) => void): Promise<void> {
  const parser = createParser({
    maxBufferSize: MAX_EVENT_CHARACTERS,
    onEvent: ({ data }) => data !== '[DONE]' && onChunk(JSON.parse(data) as Chunk),
  });
  incoming.setEncoding('utf8').on('data', (text: string) => {
    try {
      parser.feed(text);
    } catch (error) {
      incoming.destroy(error as Error);
    }
  });
  return finished(incoming);
}

export function openAiChat(client: OpenAI, settings: Settings): StreamChat {
  const streaming = client.withOptions({ fetch: streamFetch });
  const model = settings.OPENAI_CHAT_MODEL ?? DEFAULT_MODEL;
  // The default model thinks before it answers unless told not to. Others may reject the parameter.
  const effort = settings.OPENAI_REASONING_EFFORT ?? (model === DEFAULT_MODEL ? 'none' : undefined);
  const fixed = {
    model,
    stream: true,
    store: false,
    reasoning_effort: effort,
    [settings.OPENAI_TOKEN_LIMIT_FIELD]: MAX_TOKENS,
  } as const;

  return ({ messages, userId, signal, onText }) =>
    new Promise<Finish>((resolve, reject) => {
      const request = new AbortController();
      let settled = false;
      const finish = (how: Finish): void => {
        settled = true;
        resolve(how);
      };
      const fail = (error: unknown): void => {
        if (isSafetyBlock(error)) finish('blocked');
        settled = true;
        reject(error);
        request.abort();
      };
      // The SDK's timeout ends with the headers. Any chunk counts as life, hidden reasoning too.
      const idle = setTimeout(() => fail(new WorkError('stalled')), settings.CHAT_IDLE_SECONDS * 1000).unref();
      signal.addEventListener('abort', () => fail(signal.reason));

      // What follows the finish reason is still read, unawaited, so that the connection can be used again.
      const onChunk = ({ choices, error }: Chunk): void => {
        if (settled) return;
        idle.refresh();
        if (error) throw new OpenAI.APIError(undefined, error, undefined, undefined);
        const choice = choices?.[0];
        const text = choice?.delta?.content;
        if (choice?.delta?.refusal) finish('blocked');
        else if (typeof text === 'string' && !onText(text)) finish('length');
        if (settled) request.abort();
        else if (choice?.finish_reason) finish(finishOf(choice.finish_reason));
      };

      streaming.chat.completions
        .create({ ...fixed, messages, safety_identifier: sha256(userId) }, { signal: request.signal })
        .asResponse()
        .then((response) => readEvents(response as StreamedResponse, onChunk))
        .then(() => settled || fail(new WorkError('cut off')), fail)
        .finally(() => clearTimeout(idle));
    });
}
