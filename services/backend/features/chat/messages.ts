import { and, eq, getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { Message } from '../../../contract/chat';
import type { Page } from '../../../contract/fields';
import { OUTCOME_COLUMNS } from '../../core/actions/read';
import type { Db } from '../../core/db/database';
import { readPage } from '../../core/db/paging';
import { actions } from '../../core/db/tables';
import { found, Refusal } from '../../core/http/errors';
import { textSoFar } from '../../core/text/pieces';
import type { TextHome } from '../../core/text/text-job';
import { conversations, messages } from './tables';

export const OF_ITS_TURN = eq(actions.id, messages.turnId);
const OF_ITS_CHAT = eq(conversations.id, messages.conversationId);
const IS_REPLY = eq(messages.role, 'assistant');
const TEXT = sql<string>`case when ${IS_REPLY} then ${textSoFar(messages.text)} else ${messages.text} end`;

/** The actions of a chat, as a scope for the runner. */
export function turnsOf(conversationId: string): SQL {
  return sql`exists (select from ${messages} where ${OF_ITS_TURN} and ${eq(messages.conversationId, conversationId)})`;
}

export function listMessages(db: Db, conversationId: string, cursor: number | undefined): Promise<Page<Message>> {
  const columns = { ...getTableColumns(messages), ...OUTCOME_COLUMNS, text: TEXT };
  return readPage(db.select(columns).from(messages).innerJoin(actions, OF_ITS_TURN), {
    filter: eq(messages.conversationId, conversationId),
    position: messages.position,
    cursor,
    toItem: ({ id, turnId, role, text, mode, truncated, state, refunded, reason, createdAt }) => ({
      ...{ id, turnId, role, text, mode, truncated, createdAt: createdAt.toISOString() },
      ...(role === 'user' ? { state: 'done', refunded: 0, reason: null } : { state, refunded, reason }),
    }),
  });
}

export async function removeRefundedTurn(tx: Db, conversationId: string, turnId: string): Promise<void> {
  const turn = and(eq(messages.conversationId, conversationId), eq(messages.turnId, turnId));
  const [old] = await tx
    .select({ refunded: actions.refunded })
    .from(messages)
    .innerJoin(actions, OF_ITS_TURN)
    .where(turn);
  if (!old?.refunded) throw new Refusal('conflict', 'retryOf must name a refunded turn that is still in this chat.');
  await tx.delete(messages).where(turn);
}

/** The text of a reply of this user's, as far as it is saved. */
export async function requireReply(db: Db, userId: string, which: SQL | undefined): Promise<{ content: string }> {
  const replies = await db
    .select({ content: TEXT })
    .from(messages)
    .innerJoin(actions, OF_ITS_TURN)
    .innerJoin(conversations, OF_ITS_CHAT)
    .where(and(which, IS_REPLY, eq(conversations.userId, userId)));
  return found(replies, 'reply');
}

export const REPLIES: TextHome = {
  async store(tx, turnId, finished) {
    const isIt = and(eq(messages.turnId, turnId), IS_REPLY);
    const [reply] = await tx.update(messages).set(finished).where(isIt).returning({ id: messages.id });
    return reply?.id;
  },
  async read(db, turnId) {
    const [reply] = await db
      .select({ id: messages.id, text: messages.text, truncated: messages.truncated })
      .from(messages)
      .innerJoin(conversations, OF_ITS_CHAT)
      .where(and(eq(messages.turnId, turnId), IS_REPLY, isNotNull(conversations.userId)));
    return reply;
  },
};
