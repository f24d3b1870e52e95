import { useEffect, useMemo } from 'react';
import { ensureDeleted } from '@/services/api/deletion';
import type { Message } from '@/services/contract/chat';
import { type PaidAction, usePaidAction, usePendingActions } from '../actions/paid-action';
import { type GrowingText, growingTextOf, stopText } from '../actions/streamed-text';
import { type Listing, replaceItem, useList } from '../cache/lists';
import { creditsMoved } from '../credits/balance';
import { useScope } from '../session/scope';
import type { UserScope } from '../session/user-scope';
import { showFailure } from '../toasts';
import { draftOf, useNewChatId } from './drafts';
import { CONVERSATIONS_KEY, messagePagesOf, messagesKey } from './keys';
import { type Asked, expectedMessages, readReply, REPLY } from './replies';

export interface Chat {
  /** Oldest first. */
  messages: Listing<Message & { growing?: GrowingText }>;
  asking: PaidAction<Asked>;
  activity: 'idle' | 'sending' | 'replying';
  /** A reply is being written, and the server cannot be reached. */
  unreachable: boolean;
  send(): void;
  stop(): void;
  retry(question: Message): void;
  remove(message: Message): void;
}

/** Newest first, as stored. A new chat is known to be empty. */
function useStoredMessages(id: string): Listing<Message> {
  const { api } = useScope();
  const isNew = useNewChatId() === id;
  const stored = useList(messagesKey(id), messagePagesOf(api, id), !isNew);
  return isNew ? { ...stored, state: 'ready' } : stored;
}

async function deleteMessage({ api, queries }: UserScope, id: string, messageId: string): Promise<void> {
  await ensureDeleted(() => api.call('DELETE /conversations/:id/messages/:messageId', { params: { id, messageId } }));
  replaceItem(queries, messagesKey(id), messageId, null);
  creditsMoved(queries);
  // The chat may have been named after this message.
  await queries.invalidateQueries({ queryKey: CONVERSATIONS_KEY });
}

export function useChat(chatId: string): Chat {
  const scope = useScope();
  const stored = useStoredMessages(chatId);
  const asking = usePaidAction(REPLY, chatId);
  const { sending } = asking;

  const running = useMemo(
    () => stored.items.filter(({ state }) => state === 'pending').map(({ turnId }) => turnId),
    [stored.items],
  );
  const { unreachable } = usePendingActions(REPLY, running, { showsRefunds: true });
  useEffect(() => running.forEach((turnId) => readReply(scope, chatId, turnId)), [scope, chatId, running]);

  const items = useMemo(() => {
    const isStored = stored.items.some(({ turnId }) => turnId === sending?.id);
    return [...(sending && !isStored ? expectedMessages(sending) : []), ...stored.items]
      .map((one) => (one.state === 'pending' ? { ...one, growing: growingTextOf(scope, one.turnId, one.text) } : one))
      .reverse();
  }, [scope, stored.items, sending]);

  return {
    messages: { ...stored, items },
    asking,
    activity: sending ? 'sending' : running.length > 0 ? 'replying' : 'idle',
    unreachable,
    send: () => asking.start({ ...draftOf(scope, chatId), chatId }),
    stop: () => running.forEach((turnId) => stopText(scope, turnId)),
    retry: ({ turnId, text, mode }) => asking.start({ chatId, text, mode, retryOf: turnId }),
    remove: ({ id }) => void deleteMessage(scope, chatId, id).catch(showFailure),
  };
}
