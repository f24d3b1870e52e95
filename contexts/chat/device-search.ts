import type { QueryClient } from '@tanstack/react-query';
import type { Message, SearchHit } from '@/services/contract/chat';
import { matches, snippetOf, termsOf } from '@/services/contract/chat-search.values';
import { itemsOf, type Pages } from '../cache/lists';
import { knownChats } from './conversations';
import { MESSAGES_KEY } from './keys';

const MOST_HITS = 100;

/** Searches the chats that are in the cache, by the server's rules. */
export function searchDevice(queries: QueryClient, query: string): SearchHit[] {
  const terms = termsOf(query);
  if (terms.length === 0) return [];
  const chats = knownChats(queries);
  const inMessages = queries
    .getQueriesData<Pages<Message>>({ queryKey: MESSAGES_KEY })
    .flatMap(([[, chatId], pages]) => itemsOf(pages).map((message) => ({ ...message, chatId: String(chatId) })))
    .filter(({ text }) => matches(text, terms))
    .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
    .slice(0, MOST_HITS)
    .map(({ chatId, id, role, text, createdAt }) => ({
      ...{ conversationId: chatId, messageId: id, role, createdAt, hidden: false },
      ...{ snippet: snippetOf(text, terms), title: chats.get(chatId)?.title ?? '' },
    }));
  const inTitles = [...chats.values()]
    .filter(({ id, title }) => matches(title, terms) && !inMessages.some((hit) => hit.conversationId === id))
    .map(({ id, title, updatedAt }) => ({
      ...{ conversationId: id, title, snippet: title, createdAt: updatedAt },
      ...{ messageId: null, role: null, hidden: false },
    }));
  return [...inTitles, ...inMessages];
}
