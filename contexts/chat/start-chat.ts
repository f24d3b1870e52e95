import type { ChatMode } from '@/services/contract/choices';
import { usePaidAction } from '../actions/paid-action';
import { go } from '../navigation';
import { useScope } from '../session/scope';
import { BLANK, CHAT_DRAFTS, draftOf, joinTexts, useNewChatId } from './drafts';
import { REPLY } from './replies';

interface Opening {
  /** Pays for a reply at once. Otherwise the question waits in the text box. */
  send?: boolean;
  mode?: ChatMode | null;
}

/**
 * Opens a new chat with a question. Whatever the user had typed there stays in the box, after it. False if the chat
 * could not take the question, since its first one is still on its way.
 */
export function useStartChat(): (question: string, opening?: Opening) => boolean {
  const scope = useScope();
  const chatId = useNewChatId();
  const asking = usePaidAction(REPLY, chatId);
  return (question, { send = false, mode = null } = {}) => {
    const waiting = draftOf(scope, chatId);
    const own = waiting.isOffered ? BLANK : waiting;
    const isOffered = !send && own.text === '' && !own.photos?.length;
    if (!asking.busy) {
      CHAT_DRAFTS.set(scope, chatId, { ...own, text: joinTexts(question, own.text), mode, isOffered });
      if (send) asking.start({ chatId, text: question, mode });
    }
    go.to(`/chat/${chatId}`);
    return !asking.busy;
  };
}
