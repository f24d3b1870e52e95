import type { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import type { Api } from '@/services/api/client';
import { failureOf, isUncertain } from '@/services/api/http';
import { ReplyReader } from '@/services/api/reply-reader';
import type { Message, SendRequest } from '@/services/contract/chat';
import type { Failure } from '@/services/contract/errors';
import { CHAT_TEXT, measureText } from '@/services/contract/limits';
import type { GrowingText } from '@/services/contract/views';
import { editList, type Pages } from '../cache/lists';
import { onResume } from '../connectivity';
import { creditsMoved } from '../credits/balance';
import type { Drafts } from './drafts';
import { CONVERSATIONS_KEY, messagesKey } from './keys';

interface Needs {
  api: Api;
  queries: QueryClient;
  drafts: Drafts;
  signedOut: AbortSignal;
}

export interface TurnsState {
  /** By chat: a reply and its question that are shown before the server has accepted them. */
  sending: Record<string, Message[] | undefined>;
  /** By chat: why the last question was not accepted. */
  failures: Record<string, Failure | undefined>;
  /** By turn. */
  growing: Record<string, GrowingText | undefined>;
}

const NO_MESSAGES: Pages<Message> = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function expectedMessages({ id, text, mode = null }: SendRequest): Message[] {
  const turn = { turnId: id, mode, truncated: false, refunded: 0, createdAt: new Date().toISOString() };
  return [
    // The reply's own id comes with its end.
    { ...turn, id: `reply-to-${id}`, role: 'assistant', text: '', state: 'pending' },
    { ...turn, id, role: 'user', text: measureText(text, CHAT_TEXT).text, state: 'done' },
  ];
}

/** Sends questions and reads their replies into the cache, whichever screen is open. */
export class Turns {
  readonly state = createStore<TurnsState>(() => ({ sending: {}, failures: {}, growing: {} }));
  private readonly readers = new Map<string, ReplyReader>();

  constructor(private readonly needs: Needs) {
    const stop = onResume(() => this.readers.forEach((reader) => reader.reconnect()));
    needs.signedOut.addEventListener('abort', stop);
  }

  sendDraft(chatId: string): void {
    if (!this.state.getState().sending[chatId]) void this.ask(chatId, this.needs.drafts.take(chatId));
  }

  /** The server replaces a refunded turn only once, so a lost answer cannot charge twice here either. */
  retry(chatId: string, { turnId, text, mode }: Message): void {
    if (!this.state.getState().sending[chatId])
      void this.ask(chatId, { id: randomUUID(), text, mode, retryOf: turnId });
  }

  /** Picks up a reply that the server is still writing. */
  pickUp(chatId: string, { turnId, text }: Message): void {
    if (!this.state.getState().growing[turnId]) void this.finish(chatId, turnId, this.readerFor(chatId, turnId, text));
  }

  clearFailure(chatId: string): void {
    if (this.state.getState().failures[chatId]) this.set('failures', chatId, undefined);
  }

  private set<Part extends keyof TurnsState>(part: Part, key: string, value: TurnsState[Part][string]): void {
    this.state.setState((state) => ({ [part]: { ...state[part], [key]: value } }));
  }

  private readerFor(chatId: string, turnId: string, text: string): ReplyReader {
    const { api, signedOut } = this.needs;
    const growing = createStore(() => text);
    this.set('growing', turnId, growing);
    return new ReplyReader({ api, chatId, turnId, text, signal: signedOut, onText: growing.setState });
  }

  private async ask(chatId: string, request: SendRequest): Promise<void> {
    const { queries, drafts } = this.needs;
    const key = messagesKey(chatId);
    const expected = expectedMessages(request);
    const reader = this.readerFor(chatId, request.id, '');
    this.clearFailure(chatId);
    this.set('sending', chatId, expected);
    try {
      await reader.ask(request, () => {
        if (!queries.getQueryData(key)) queries.setQueryData(key, NO_MESSAGES);
        const replaced = [request.id, request.retryOf];
        editList<Message>(queries, key, {
          add: expected,
          change: (old) => (replaced.includes(old.turnId) ? null : old),
        });
        drafts.accepted(chatId, request.id);
        this.set('sending', chatId, undefined);
        // Only now: cutting a question that is still on its way would turn it into an error.
        this.readers.set(request.id, reader);
        creditsMoved(queries);
        void queries.invalidateQueries({ queryKey: CONVERSATIONS_KEY });
      });
    } catch (error) {
      drafts.giveBack(chatId, { mayHaveArrived: isUncertain(error) });
      this.set('sending', chatId, undefined);
      this.set('growing', request.id, undefined);
      this.set('failures', chatId, failureOf(error));
      creditsMoved(queries);
      return queries.invalidateQueries({ queryKey: key });
    }
    await this.finish(chatId, request.id, reader);
  }

  private async finish(chatId: string, turnId: string, reader: ReplyReader): Promise<void> {
    const { queries, signedOut } = this.needs;
    this.readers.set(turnId, reader);
    // It rejects when the server no longer has the reply.
    const end = await reader.readToEnd().catch(() => undefined);
    this.readers.delete(turnId);
    if (signedOut.aborted) return;

    const ended = (reply: Message): Message | null =>
      end?.replyId
        ? {
            ...reply,
            id: end.replyId,
            text: end.text,
            state: end.state,
            truncated: end.truncated,
            refunded: end.refunded,
          }
        : null;
    editList<Message>(queries, messagesKey(chatId), {
      change: (old) => (old.turnId === turnId && old.role === 'assistant' ? ended(old) : old),
    });
    this.set('growing', turnId, undefined);
    creditsMoved(queries, end?.balance);
  }
}
