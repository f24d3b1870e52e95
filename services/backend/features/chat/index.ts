import { and, eq } from 'drizzle-orm';
import { CHAT_ROUTES } from '../../../contract/chat';
import { PAID_ACTIONS_PER_MINUTE } from '../../../contract/limits';
import type { Core } from '../../core';
import type { Feature } from '../../core/feature';
import type { TextKey } from '../../core/text/streamed-texts';
import type { Model } from '../../providers/openai-model';
import { listConversations, requireConversation } from './conversations';
import { deleteChat, deleteMessage, purgeChatsOfUser, purgeDeletedChats } from './deletion';
import { listMessages, REPLIES, requireReply } from './messages';
import { replyWriter } from './reply-writer';
import { messages } from './tables';

export function chatFeature(core: Core, { model }: { model: Model }): Feature {
  const { db, settings, runner, texts } = core;

  async function requireTurn(userId: string, chatId: string, turnId: string): Promise<TextKey> {
    await requireReply(db, userId, and(eq(messages.conversationId, chatId), eq(messages.turnId, turnId)));
    return { id: turnId, userId, kind: 'chat' };
  }

  return {
    kinds: [
      texts.kind(
        {
          name: 'chat',
          defaultCost: 1,
          deadlineSeconds: settings.DEADLINE_SECONDS,
          maxActive: PAID_ACTIONS_PER_MINUTE,
        },
        REPLIES,
      ),
    ],

    routes(api) {
      api.on(CHAT_ROUTES.conversations, ({ user, query }) => listConversations(db, user.id, query.cursor));

      api.on(CHAT_ROUTES.messages, async ({ user, params, query }) => {
        await requireConversation(db, user.id, params.id);
        return listMessages(db, params.id, query.cursor);
      });

      api.on(CHAT_ROUTES.send, async ({ user, params, body }) => {
        const turn: TextKey = { id: body.id, userId: user.id, kind: 'chat' };
        const writer = replyWriter(core, model, { ...body, user, conversationId: params.id });
        await runner.start(
          { ...turn, input: [params.id, body.text, body.mode, body.retryOf] },
          texts.job(turn, writer),
        );
        // A repeat of a request may find its reply deleted.
        if (!texts.live.has(body.id)) await requireTurn(user.id, params.id, body.id);
        return texts.watch(turn);
      });

      api.on(CHAT_ROUTES.watchReply, async ({ user, params, query }) =>
        texts.watch(await requireTurn(user.id, params.id, params.turnId), query.offset),
      );

      api.on(CHAT_ROUTES.stopReply, async ({ user, params }) => {
        await requireTurn(user.id, params.id, params.turnId);
        await runner.stop(user.id, params.turnId);
      });

      api.on(CHAT_ROUTES.deleteMessage, ({ user, params }) =>
        deleteMessage(core, user.id, params.id, params.messageId),
      );

      api.on(CHAT_ROUTES.deleteConversation, ({ user, params }) => deleteChat(core, user.id, params.id));
    },

    chores: [{ name: 'purge chats', pass: () => purgeDeletedChats(core) }],
    reportable: { reply: (tx, userId, id) => requireReply(tx, userId, eq(messages.id, id)) },
    purge: [purgeChatsOfUser],
  };
}
