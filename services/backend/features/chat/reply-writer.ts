import type { SendRequest } from '../../../contract/chat';
import type { Core } from '../../core';
import { Refusal } from '../../core/http/errors';
import type { Caller } from '../../core/sessions';
import type { TextWriter } from '../../core/text/text-job';
import type { Model } from '../../providers/openai-model';
import { touchConversation } from './conversations';
import { readHistory } from './history';
import { removeRefundedTurn } from './messages';
import { promptFor } from './prompt';
import { messages } from './tables';

export interface Question extends SendRequest {
  user: Caller;
  conversationId: string;
}

export function replyWriter({ db, settings }: Core, model: Model, question: Question): TextWriter {
  const { user, conversationId, id, text, mode = null, retryOf } = question;
  return {
    async prepare(tx) {
      await touchConversation(tx, user.id, conversationId, text);
      if (retryOf) await removeRefundedTurn(tx, conversationId, retryOf);
      const turn = { conversationId, turnId: id, mode };
      const stored = await tx
        .insert(messages)
        .values([
          { ...turn, id, role: 'user', text },
          { ...turn, id: crypto.randomUUID(), role: 'assistant', text: '' },
        ])
        .onConflictDoNothing()
        .returning({ role: messages.role });
      if (stored.length < 2) throw new Refusal('conflict', 'This id is already that of a reply.');
    },

    async write(work, onText) {
      const history = await readHistory(db, conversationId, settings.CHAT_HISTORY_CHARACTERS);
      const { replyLanguage } = user.account;
      return model.streamChat(work, { messages: promptFor({ text, mode, replyLanguage, history }), onText });
    },
  };
}
