import type { QueryKey } from '@tanstack/react-query';
import type { Api } from '@/services/api/client';
import type { Message } from '@/services/contract/chat';
import type { FetchPage } from '../cache/lists';

export const CONVERSATIONS_KEY = ['conversations'];

/** These two start as the list's key does, so they are fetched again with it. */
export const PINNED_KEY = [...CONVERSATIONS_KEY, 'pinned'];
export const conversationKey = (chatId: string): QueryKey => [...CONVERSATIONS_KEY, 'one', chatId];

export const SEARCH_KEY = ['chat-search'];
export const MESSAGES_KEY = ['messages'];

export const messagesKey = (chatId: string): QueryKey => [...MESSAGES_KEY, chatId];
export const excerptKey = (chatId: string, around: string | undefined): QueryKey => ['excerpt', chatId, around];

export function messagePagesOf(api: Api, id: string): FetchPage<Message> {
  return (cursor) => api.call('GET /conversations/:id/messages', { params: { id }, query: { cursor } });
}
