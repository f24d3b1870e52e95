import type { QueryKey } from '@tanstack/react-query';

export const CONVERSATIONS_KEY = ['conversations'];

export const messagesKey = (chatId: string): QueryKey => ['messages', chatId];
