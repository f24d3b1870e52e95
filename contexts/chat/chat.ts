import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Message } from '@/services/contract/chat';
import type { ChatSession, Listing, Question, ShownMessage } from '@/services/contract/views';
import { replaceItem, useList } from '../cache/lists';
import { useSaved } from '../cache/saved-values';
import { creditsMoved } from '../credits/balance';
import { useScope } from '../session/scope';
import { showFailure } from '../toasts';
import { NEW_CHAT, NO_DRAFT } from './drafts';
import { messagesKey } from './keys';

export function useNewChatId(): string {
  return useSaved(useScope().drafts.newChat, NEW_CHAT) ?? '';
}

export function useDraft(chatId: string): { draft: Question; change(changes: Partial<Question>): void } {
  const { drafts, turns } = useScope();
  return {
    draft: useSaved(drafts.byChat, chatId) ?? NO_DRAFT,
    change(changes) {
      drafts.change(chatId, changes);
      turns.clearFailure(chatId);
    },
  };
}

/** Newest first, as stored. A new chat is known to be empty, unless a question to it went unanswered. */
function useStoredMessages(chatId: string): Listing<Message> {
  const { api, drafts, turns } = useScope();
  const isNew = useNewChatId() === chatId;
  const unansweredId = useStore(drafts.byChat.store, (all) =>
    all[chatId]?.sending ? undefined : all[chatId]?.attempt?.id,
  );
  const key = useMemo(() => messagesKey(chatId), [chatId]);
  const stored = useList(key, (cursor) => api.messages(chatId, cursor), !isNew || unansweredId !== undefined);

  useEffect(() => {
    if (unansweredId && stored.items.some(({ turnId }) => turnId === unansweredId)) {
      drafts.accepted(chatId, unansweredId);
      turns.clearFailure(chatId);
    }
    for (const message of stored.items) if (message.state === 'pending') turns.pickUp(chatId, message);
  }, [chatId, drafts, turns, stored.items, unansweredId]);

  return isNew ? { ...stored, state: 'ready' } : stored;
}

export function useChat(chatId: string): ChatSession {
  const { api, queries, turns } = useScope();
  const stored = useStoredMessages(chatId);
  const { sending: allSending, failures, growing } = useStore(turns.state);
  const sending = allSending[chatId];

  const items = useMemo((): ShownMessage[] => {
    const earlier = stored.items.filter(({ turnId }) => turnId !== sending?.[0]?.turnId);
    return [...(sending ?? []), ...earlier]
      .map((message) => (message.state === 'pending' ? { ...message, growing: growing[message.turnId] } : message))
      .reverse();
  }, [stored.items, sending, growing]);
  const running = stored.items.find(({ state }) => state === 'pending');

  return {
    messages: { ...stored, items },
    activity: sending ? 'sending' : running ? 'replying' : 'idle',
    failure: failures[chatId],
    send: () => turns.sendDraft(chatId),
    stop: () => void (running && api.stopReply(chatId, running.turnId).catch(showFailure)),
    retry: (question) => turns.retry(chatId, question),
    async remove({ id }) {
      try {
        await api.deleteMessage(chatId, id);
        replaceItem(queries, messagesKey(chatId), id, null);
        creditsMoved(queries);
      } catch (error) {
        showFailure(error);
      }
    },
  };
}
