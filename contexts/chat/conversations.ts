import { useEffect, useMemo } from 'react';
import type { Conversation } from '@/services/contract/chat';
import { type Listing, listQuery, useList } from '../cache/lists';
import { useAllSaved } from '../cache/saved-values';
import { useScope } from '../session/scope';
import { DELETED_CHATS } from './deletion';
import { CONVERSATIONS_KEY, messagePagesOf, messagesKey } from './keys';

export function useConversations(): Listing<Conversation> {
  const { api } = useScope();
  const list = useList(CONVERSATIONS_KEY, (cursor) => api.call('GET /conversations', { query: { cursor } }));
  const deleted = useAllSaved(DELETED_CHATS);
  const items = useMemo(() => list.items.filter(({ id }) => !deleted[id]), [list.items, deleted]);
  return { ...list, items };
}

/** The latest few chats. Their messages are fetched ahead, so that they open at once, and offline too. */
export function useRecentChats(count: number): Listing<Conversation> {
  const { api, queries } = useScope();
  const all = useConversations();
  const items = useMemo(() => all.items.slice(0, count), [all.items, count]);
  useEffect(() => {
    for (const { id, updatedAt } of items) {
      const key = messagesKey(id);
      // An open chat keeps itself up to date.
      if (queries.getQueryCache().find({ queryKey: key })?.getObserversCount()) continue;
      void queries.prefetchInfiniteQuery({
        ...listQuery(key, messagePagesOf(api, id)),
        // What was fetched since the chat last changed is still good.
        staleTime: Math.max(0, Date.now() - Date.parse(updatedAt)),
      });
    }
  }, [api, queries, items]);
  return { ...all, items };
}
