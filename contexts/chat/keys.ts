import type { QueryKey } from '@tanstack/react-query';
import type { Api } from '@/services/api/client';
import type { Message } from '@/services/contract/chat';
import type { FetchPage } from '../cache/lists';

export const CONVERSATIONS_KEY = ['conversations'];

export const messagesKey = (chatId: string): QueryKey => ['messages', chatId];

export function messagePagesOf(api: Api, id: string): FetchPage<Message> {
  return (cursor) => api.call('GET /conversations/:id/messages', { params: { id }, query: { cursor } });
}
