import { createParser } from 'eventsource-parser';
import type { DeltaEvent, EndEvent, SendRequest } from '../contract/chat';
import type { Api } from './client';
import { ApiError, type Call, isUncertain } from './http';

const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 5000;

export interface ReplySource {
  api: Api;
  chatId: string;
  turnId: string;
  /** What is already known of the reply. */
  text: string;
  /** Ends the reading for good. */
  signal: AbortSignal;
  onText(text: string): void;
}

/** Reads one reply to its end, over as many connections as that takes. Reconnecting is never charged. */
export class ReplyReader {
  private text: string;
  private end: EndEvent | undefined;
  private attempt = new AbortController();
  private pauseMs = FIRST_PAUSE_MS;

  constructor(private readonly source: ReplySource) {
    this.text = source.text;
  }

  /** Rejects only if the question was not accepted. Follow it with `readToEnd`. */
  async ask(request: SendRequest, onAccepted: () => void): Promise<void> {
    let accepted = false;
    const accept = (): void => {
      accepted = true;
      onAccepted();
    };
    await this.connect({ method: 'POST', path: '/messages', body: request, onAccepted: accept }).catch(
      (error: unknown) => {
        if (!accepted) throw error;
      },
    );
  }

  async readToEnd(): Promise<EndEvent & { text: string }> {
    const { turnId, signal } = this.source;
    while (!this.end) {
      if (signal.aborted) throw new ApiError('signed_out');
      this.attempt = new AbortController();
      await this.connect({ path: `/replies/${turnId}?offset=${this.text.length}` }).catch((error: unknown) => {
        if (!isUncertain(error)) throw error;
      });
      if (!this.end) await this.pause();
    }
    return { ...this.end, text: this.text.slice(0, this.end.length) };
  }

  /** Drops the connection, which may have died unnoticed, and asks again at once. */
  reconnect(): void {
    this.attempt.abort();
  }

  private connect(call: Omit<Call, 'onBytes'>): Promise<void> {
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: ({ event, data }) => this.take(event, JSON.parse(data)) });
    const onBytes = (bytes: Uint8Array): void => parser.feed(decoder.decode(bytes, { stream: true }));
    return this.source.api.stream(this.source.chatId, { ...call, signal: this.attempt.signal, onBytes });
  }

  /** A gap throws, which ends the connection. The next one starts where our text ends. */
  private take(event: string | undefined, data: unknown): void {
    if (event === 'delta') {
      const { offset, text } = data as DeltaEvent;
      if (offset > this.text.length) throw new ApiError('network');
      this.text += text.slice(this.text.length - offset);
      this.pauseMs = FIRST_PAUSE_MS;
      this.source.onText(this.text);
    } else if (event === 'end') {
      const end = data as EndEvent;
      if (end.length <= this.text.length) this.end = end;
      this.attempt.abort();
    }
  }

  private pause(): Promise<void> {
    const { signal } = this.attempt;
    const pauseMs = signal.aborted ? 0 : this.pauseMs;
    this.pauseMs = Math.min(2 * this.pauseMs, LONGEST_PAUSE_MS);
    return new Promise((resolve) => {
      setTimeout(resolve, pauseMs);
      signal.addEventListener('abort', () => resolve());
    });
  }
}
