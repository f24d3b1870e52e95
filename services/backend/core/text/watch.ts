import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { DeltaEvent, EndEvent } from '../../../contract/actions';
import { HEARTBEAT_MS } from '../../../contract/limits';
import type { Parts } from '../../parts';
import type { LiveReply } from './live-text';
import { readReply, type ReplyKey } from '../../features/chat/messages';

const POLL_MS = 200;

const frame = (event: 'delta' | 'end', data: DeltaEvent | EndEvent): string =>
  `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`;

/** One reader of a reply. It holds an offset and no queue, so a reader that stalls costs no more memory. */
class Watcher {
  constructor(
    private readonly response: ServerResponse,
    private offset: number,
  ) {}

  grew(text: string): void {
    if (text.length > this.offset && !this.response.writableNeedDrain) this.response.write(this.unsent(text));
  }

  end(text: string, event: EndEvent): void {
    this.response.end((text.length > this.offset ? this.unsent(text) : '') + frame('end', event));
  }

  follow(reply: LiveReply): Promise<void> {
    return new Promise((resolve) => {
      const follower = { grew: (text: string): void => this.grew(text), ended: resolve };
      reply.followers.add(follower);
      this.response.once('close', () => {
        reply.followers.delete(follower);
        resolve();
      });
      this.grew(reply.text.value);
    });
  }

  private unsent(text: string): string {
    const delta = frame('delta', { offset: this.offset, text: text.slice(this.offset) });
    this.offset = text.length;
    return delta;
  }
}

/** Streams a reply until it ends: from memory where this instance writes it, otherwise from the database. */
export async function watchReply(
  { db, liveReplies, log }: Parts,
  response: ServerResponse,
  key: ReplyKey,
  offset: number,
): Promise<void> {
  response
    .writeHead(200, { 'Content-Type': 'text/event-stream; charset=utf-8', 'X-Accel-Buffering': 'no' })
    .flushHeaders();
  const watcher = new Watcher(response, offset);
  const heartbeat = setInterval(() => response.writableNeedDrain || response.write(':\n\n'), HEARTBEAT_MS);
  try {
    while (!response.destroyed) {
      const live = liveReplies.get(key.turnId);
      if (live) await watcher.follow(live);
      const { text, state, ...stored } = await readReply(db, key);
      if (state !== 'pending') return watcher.end(text, { state, ...stored, length: text.length });
      watcher.grew(text);
      await sleep(POLL_MS);
    }
  } catch (error) {
    // With no `end` event, the reader knows to ask again.
    log.warn({ error }, 'a watcher lost the database');
    response.end();
  } finally {
    clearInterval(heartbeat);
  }
}
