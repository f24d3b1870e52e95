import { useMemo } from 'react';
import { create } from 'zustand';
import { failureOf } from '@/services/api/http';
import type { Conversation } from '@/services/contract/chat';
import type { Listing } from '@/services/contract/views';
import { i18n } from '@/services/i18n';
import { replaceItem, useList } from '../cache/lists';
import { onBackground } from '../connectivity';
import { creditsMoved } from '../credits/balance';
import { useScope } from '../session/scope';
import type { UserScope } from '../session/user-scope';
import { hideToast, showFailure, showToast, WITH_ACTION_MS } from '../toasts';
import { CONVERSATIONS_KEY, messagesKey } from './keys';

/** Chats that look deleted while their Undo is on offer. */
const useHidden = create<string[]>(() => []);
const unhide = (id: string): void => useHidden.setState((ids) => ids.filter((other) => other !== id), true);

export function useConversations(): Listing<Conversation> {
  const list = useList(CONVERSATIONS_KEY, useScope().api.conversations);
  const hidden = useHidden();
  const items = useMemo(() => list.items.filter(({ id }) => !hidden.includes(id)), [list.items, hidden]);
  return { ...list, items };
}

async function deleteNow({ api, queries, drafts }: UserScope, id: string): Promise<void> {
  await api.deleteConversation(id).catch((error: unknown) => {
    if (failureOf(error) !== 'not_found') throw error;
  });
  replaceItem(queries, CONVERSATIONS_KEY, id, null);
  queries.removeQueries({ queryKey: messagesKey(id) });
  drafts.byChat.set(id, undefined);
  creditsMoved(queries);
}

/** The server is told once Undo has passed, or as soon as the app is left. */
export function useDeleteConversation(): (id: string) => void {
  const scope = useScope();
  return (id) => {
    const toast = { text: i18n.t('chats.deleted'), actions: [{ label: i18n.t('common.undo'), run: undo }] };
    const timer = setTimeout(commit, WITH_ACTION_MS);
    const stopWatching = onBackground(commit);
    function cancel(): void {
      clearTimeout(timer);
      stopWatching();
    }
    function commit(): void {
      cancel();
      hideToast(toast);
      deleteNow(scope, id)
        .catch(showFailure)
        .finally(() => unhide(id));
    }
    function undo(): void {
      cancel();
      unhide(id);
    }
    useHidden.setState((ids) => [...ids, id], true);
    showToast(toast);
  };
}
