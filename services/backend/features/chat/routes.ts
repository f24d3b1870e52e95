import { and, eq } from 'drizzle-orm';
import { ROUTES } from '../../../contract/routes';
import { actions } from '../../core/db/tables';
import { messages } from './tables';
import type { Api } from '../../core/http/api';
import { found, notFound } from '../../core/http/errors';
import type { Parts } from '../../parts';
import { disownConversation, listConversations, purgeConversation, requireConversation } from './conversations';
import { listMessages, readReply, type ReplyKey, turnsOf } from './messages';
import { ReplyJob } from './reply-job';
import { watchReply } from '../../core/text/watch';

export function chatRoutes(api: Api, parts: Parts): void {
  const { db, runner, liveReplies } = parts;

  async function requireReply(userId: string, conversationId: string, turnId: string): Promise<ReplyKey> {
    const key = { userId, conversationId, turnId };
    await requireConversation(db, userId, conversationId);
    if (!(await readReply(db, key)).replyId) throw notFound('reply');
    return key;
  }

  api.on(ROUTES.conversations, ({ user, query }) => listConversations(db, user.id, query.cursor));

  api.on(ROUTES.messages, async ({ user, params, query }) => {
    await requireConversation(db, user.id, params.id);
    return listMessages(db, params.id, query.cursor);
  });

  api.on(ROUTES.send, async ({ user, params, body, response }) => {
    const input = [params.id, body.text, body.mode, body.retryOf];
    await runner.start(
      { id: body.id, userId: user.id, kind: 'chat', input },
      new ReplyJob(parts, user, params.id, body),
    );
    // A repeat of a request may find its reply deleted.
    if (!liveReplies.has(body.id)) await requireReply(user.id, params.id, body.id);
    await watchReply(parts, response, { userId: user.id, conversationId: params.id, turnId: body.id }, 0);
  });

  api.on(ROUTES.watchReply, async ({ user, params, query, response }) => {
    await watchReply(parts, response, await requireReply(user.id, params.id, params.turnId), query.offset ?? 0);
  });

  api.on(ROUTES.stopReply, async ({ user, params }) => {
    await requireReply(user.id, params.id, params.turnId);
    await runner.stop(user.id, eq(actions.id, params.turnId));
  });

  api.on(ROUTES.deleteMessage, async ({ user, params }) => {
    await requireConversation(db, user.id, params.id);
    const isIt = and(eq(messages.id, params.messageId), eq(messages.conversationId, params.id));
    const { turnId } = found(await db.select({ turnId: messages.turnId }).from(messages).where(isIt), 'message');
    await runner.endThen(user.id, eq(actions.id, turnId), (tx) => tx.delete(messages).where(isIt));
  });

  api.on(ROUTES.deleteConversation, async ({ user, params }) => {
    await requireConversation(db, user.id, params.id);
    await runner.endThen(user.id, turnsOf(params.id), (tx) => disownConversation(tx, user.id, params.id));
    await parts.chores.run('purge a chat', () => purgeConversation(db, params.id));
  });
}
