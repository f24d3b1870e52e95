import type { TFunction } from 'i18next';
import type { Message } from '@/services/contract/chat';
import { plainTextOf } from '../markdown/plain-text';

/** What the user sees of a message, without the marks of Markdown. */
export const cleanTextOf = ({ role, text }: Pick<Message, 'role' | 'text'>): string =>
  role === 'assistant' ? plainTextOf(text) : text;

/** A chat as plain text. Photos are named, and not included. */
export function transcriptOf(t: TFunction, title: string, messages: Message[]): string {
  const turns = messages.flatMap((message) => {
    const photos = (message.photoIds ?? []).map((_, index) => `[${t('chat.photo', { number: index + 1 })}]`);
    const body = [...photos, cleanTextOf(message)].filter(Boolean).join('\n');
    return body ? `${t(message.role === 'user' ? 'chat.you' : 'chat.assistant')}:\n${body}` : [];
  });
  return `${[title, ...turns].join('\n\n')}\n`;
}
