import type { EndedText } from '@/services/api/text-reader';
import type { Message } from '@/services/contract/chat';
import { CHAT_TEXT, measureText } from '@/services/contract/limits';
import { readText, requestText } from '../actions/streamed-text';
import { definePaidTool, type WithId } from '../actions/tool';
import { editList, EMPTY_LIST } from '../cache/lists';
import type { UserScope } from '../session/user-scope';
import { clearSentQuestion, type Question } from './drafts';
import { CONVERSATIONS_KEY, messagesKey } from './keys';

export interface Asked extends Question {
  chatId: string;
  /** The refunded turn that this one replaces. Its question does not come from the draft. */
  retryOf?: string;
}

/** A reply and its question as the server will store them, newest first. */
export function expectedMessages({ id, text, mode }: WithId<Asked>): Message[] {
  const turn = { turnId: id, mode, truncated: false, refunded: 0, reason: null, createdAt: new Date().toISOString() };
  return [
    // The reply's own id comes with its end.
    { ...turn, id: `reply-to-${id}`, role: 'assistant', text: '', state: 'pending' },
    { ...turn, id, role: 'user', text: measureText(text, CHAT_TEXT).text, state: 'done' },
  ];
}

function endedReply(reply: Message, ended: EndedText | undefined): Message | null {
  if (!ended?.replyId) return null;
  const { replyId, text, state, truncated, refunded, reason } = ended;
  return { ...reply, id: replyId, text, state, truncated, refunded, reason };
}

/** Reads a reply that the server is still writing into its chat's messages. */
export function readReply(scope: UserScope, chatId: string, turnId: string): void {
  void readText(scope, turnId, (ended) =>
    editList<Message>(scope.queries, messagesKey(chatId), {
      change: (old) => (old.turnId === turnId && old.role === 'assistant' ? endedReply(old, ended) : old),
    }),
  );
}

export const REPLY = definePaidTool<Asked, 'streaming'>({
  kind: 'chat',
  // The stream tells of the end. Polling only covers a chat that is not open after a restart.
  pollMs: 10_000,
  shownIn: () => [CONVERSATIONS_KEY],
  async send(scope, { chatId, ...body }) {
    await requestText(scope, body.id, (listener) =>
      scope.api.listen('POST /conversations/:id/messages', { params: { id: chatId }, body, ...listener }),
    );
    return 'streaming';
  },
  onAccepted(scope, asked, answer) {
    const { queries } = scope;
    const { id, chatId, text, retryOf } = asked;
    const queryKey = messagesKey(chatId);
    if (!retryOf) clearSentQuestion(scope, chatId, text);
    // After a lost answer, later turns may have followed. Only the server knows where this one stands.
    if (!answer) return queries.invalidateQueries({ queryKey });

    if (!queries.getQueryData(queryKey)) queries.setQueryData(queryKey, EMPTY_LIST);
    editList<Message>(queries, queryKey, {
      add: expectedMessages(asked),
      change: (old) => (old.turnId === id || old.turnId === retryOf ? null : old),
    });
    readReply(scope, chatId, id);
  },
});
