import type { SendRequest } from '../../../contract/chat';
import type { Core } from '../../core';
import { prepared } from '../../core/db/prepared';
import { Refusal } from '../../core/http/errors';
import type { Media } from '../../core/media/media';
import type { Caller } from '../../core/sessions';
import type { TextWriter } from '../../core/text/text-job';
import type { PromptMessage } from '../../providers/openai-messages';
import type { Model } from '../../providers/openai-model';
import { retitle, touchConversation } from './conversations';
import { type PastTurn, readHistory } from './history';
import { attachPhotos, readPhotos } from './photos';
import { promptFor } from './prompt';
import { messages } from './tables';
import { dropRefundedVersions, makeWayForVersion, removeRefundedTurn } from './versions';

export interface Question extends SendRequest {
  user: Caller;
  conversationId: string;
}

const insertTurn = prepared(
  'insert a turn',
  ['conversationId', 'turnId', 'mode', 'versionGroup', 'versionOf', 'text', 'replyId'],
  (tx, { text, replyId, ...turn }) =>
    tx
      .insert(messages)
      .values([
        { ...turn, id: turn.turnId, role: 'user', text },
        { ...turn, id: replyId, role: 'assistant', text: '', indexed: true },
      ])
      .onConflictDoNothing()
      .returning({ role: messages.role }),
);

async function asPrompt(media: Media, { question, fileIds, reply }: PastTurn): Promise<PromptMessage[]> {
  return [
    { role: 'user', content: question, photos: await readPhotos(media, fileIds) },
    { role: 'assistant', content: reply },
  ];
}

export function replyWriter(core: Core, model: Model, question: Question): TextWriter {
  const { db, settings, media } = core;
  const { user, conversationId, id, text, mode = null, photoIds, retryOf, versionOf } = question;
  const userId = user.id;
  let fileIds: string[] = [];
  return {
    async prepare(tx) {
      await touchConversation(tx, userId, conversationId, text);
      const versionGroup = versionOf
        ? await makeWayForVersion(tx, { userId, chatId: conversationId, id, versionOf })
        : null;
      const turn = { conversationId, turnId: id, mode, versionGroup, versionOf: versionOf ?? null };
      const stored = await insertTurn(tx, { ...turn, text, replyId: crypto.randomUUID() });
      if (stored.length < 2) throw new Refusal('conflict', 'This id is already that of a reply.');

      // Before any turn is removed, since that lets go of its photos.
      fileIds = await attachPhotos(tx, core, {
        id,
        userId,
        conversationId,
        photoIds,
        earlierTurn: retryOf ?? versionOf,
      });
      if (retryOf) await removeRefundedTurn(tx, media, conversationId, retryOf);
      if (versionGroup) await dropRefundedVersions(tx, media, versionGroup);
      if (retryOf || versionGroup) await retitle(tx, conversationId);
    },

    async write(work, onText) {
      const past = await readHistory(db, conversationId, settings.CHAT_HISTORY_CHARACTERS);
      const prompt = promptFor({
        question: { role: 'user', content: text, photos: await readPhotos(media, fileIds) },
        mode,
        replyLanguage: user.account.replyLanguage,
        history: (await Promise.all(past.map((turn) => asPrompt(media, turn)))).flat(),
        lastReplyWasCut: past.at(-1)?.truncated ?? false,
      });
      return model.streamChat(work, { messages: prompt, onText });
    },
  };
}
