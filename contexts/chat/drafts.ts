import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import type { ChatMode } from '@/services/contract/choices';
import { type Drafting, SavedValues, useSaved } from '../cache/saved-values';
import { useScope } from '../session/scope';
import type { UserScope } from '../session/user-scope';

export interface Question {
  text: string;
  mode: ChatMode | null;
}

/** By chat. A question stays here until the server has taken it, so no refusal or crash can lose it. */
export const CHAT_DRAFTS = new SavedValues<Question>('draft');
/** Holds the id that the next chat will have, so that its draft has a home. */
const NEW_CHAT = new SavedValues<string>('new-chat');

const BLANK: Question = { text: '', mode: null };
const BREAK = '\n\n';

export const joinTexts = (...texts: string[]): string => texts.filter(Boolean).join(BREAK);

/** What was typed after a question that was sent. All of the text, if it no longer starts with that question. */
function typedAfter(sent: string, text: string): string {
  return (text + BREAK).startsWith(sent + BREAK) ? text.slice(sent.length + BREAK.length) : text;
}

export const draftOf = (scope: UserScope, chatId: string): Question => CHAT_DRAFTS.get(scope, chatId) ?? BLANK;

export function changeDraft(scope: UserScope, chatId: string, changes: Partial<Question>): void {
  const draft = { ...draftOf(scope, chatId), ...changes };
  CHAT_DRAFTS.set(scope, chatId, draft.text || draft.mode ? draft : undefined);
}

/** The server has taken this question. */
export function clearSentQuestion(scope: UserScope, chatId: string, sent: string): void {
  if (NEW_CHAT.get(scope, 'id') === chatId) NEW_CHAT.set(scope, 'id', randomUUID());
  changeDraft(scope, chatId, { text: typedAfter(sent, draftOf(scope, chatId).text), mode: null });
}

export function useNewChatId(): string {
  const scope = useScope();
  const saved = useSaved(NEW_CHAT, 'id');
  const first = useMemo(() => randomUUID(), []);
  useEffect(() => void (NEW_CHAT.get(scope, 'id') ?? NEW_CHAT.set(scope, 'id', first)), [scope, first]);
  return saved ?? first;
}

/** While a question is on its way, the box shows only what was typed after it. */
export function useDraft(chatId: string, onItsWay = ''): Drafting<Question> {
  const scope = useScope();
  const { text, ...rest } = useSaved(CHAT_DRAFTS, chatId) ?? BLANK;
  return {
    draft: { ...rest, text: onItsWay ? typedAfter(onItsWay, text) : text },
    change(changes) {
      const typed = changes.text === undefined ? {} : { text: joinTexts(onItsWay, changes.text) };
      changeDraft(scope, chatId, { ...changes, ...typed });
    },
  };
}
