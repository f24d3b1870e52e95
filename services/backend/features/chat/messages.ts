import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { EndEvent } from '../../../contract/actions';
import type { Message } from '../../../contract/chat';
import type { ActionState } from '../../../contract/choices';
import type { Page } from '../../../contract/fields';
import type { Db } from '../../core/db/database';
import { readPage } from '../../core/db/paging';
import { actions, users } from '../../core/db/tables';
import { messages } from './tables';
import { Refusal } from '../../core/http/errors';
import type { PromptMessage } from '../../providers/openai-messages';

const HISTORY_MESSAGES = 40;

const ofItsTurn = eq(actions.id, messages.turnId);

/** The actions of a chat, as a scope for the runner. */
export function turnsOf(conversationId: string): SQL {
  return sql`exists (select from ${messages} where ${ofItsTurn} and ${eq(messages.conversationId, conversationId)})`;
}

export function listMessages(db: Db, conversationId: string, cursor: number | undefined): Promise<Page<Message>> {
  const columns = {
    ...getTableColumns(messages),
    state: actions.state,
    refunded: actions.refunded,
    reason: actions.reason,
  };
  return readPage(db.select(columns).from(messages).innerJoin(actions, ofItsTurn), {
    filter: eq(messages.conversationId, conversationId),
    position: messages.position,
    cursor,
    toItem: ({ id, turnId, role, text, mode, truncated, state, refunded, reason, createdAt }) => ({
      ...{ id, turnId, role, text, mode, truncated, createdAt: createdAt.toISOString() },
      ...(role === 'user' ? { state: 'done', refunded: 0, reason: null } : { state, refunded, reason }),
    }),
  });
}

/** Newest first. Refunded turns are left out: a blocked question would get every later one blocked too. */
export async function readHistory(db: Db, conversationId: string): Promise<PromptMessage[]> {
  const latest = await db
    .select({ role: messages.role, content: messages.text, state: actions.state, refunded: actions.refunded })
    .from(messages)
    .innerJoin(actions, ofItsTurn)
    .where(eq(messages.conversationId, conversationId))
    .orderBy(desc(messages.position))
    .limit(HISTORY_MESSAGES);
  return latest
    .filter(({ state, refunded }) => state !== 'pending' && refunded === 0)
    .map(({ role, content }) => ({ role, content }));
}

export async function removeRefundedTurn(tx: Db, conversationId: string, turnId: string): Promise<void> {
  const turn = and(eq(messages.conversationId, conversationId), eq(messages.turnId, turnId));
  const [old] = await tx
    .select({ refunded: actions.refunded })
    .from(messages)
    .innerJoin(actions, ofItsTurn)
    .where(turn);
  if (!old?.refunded) throw new Refusal('conflict', 'retryOf must name a refunded turn that is still in this chat.');
  await tx.delete(messages).where(turn);
}

export interface ReplyKey {
  userId: string;
  conversationId: string;
  turnId: string;
}

export type StoredReply = Omit<EndEvent, 'state' | 'length'> & { state: ActionState; text: string };

/** What a watcher is told of a reply whose account was deleted under it. */
const GONE: StoredReply = {
  state: 'stopped',
  balance: 0,
  replyId: null,
  text: '',
  truncated: false,
  refunded: 0,
  reason: null,
};

export async function readReply(db: Db, { userId, conversationId, turnId }: ReplyKey): Promise<StoredReply> {
  const { state, refunded, reason } = actions;
  const [row] = await db
    .select({
      state,
      refunded,
      reason,
      balance: users.balance,
      replyId: messages.id,
      text: messages.text,
      truncated: messages.truncated,
    })
    .from(actions)
    .innerJoin(users, eq(users.id, actions.userId))
    .leftJoin(messages, and(ofItsTurn, eq(messages.role, 'assistant'), eq(messages.conversationId, conversationId)))
    .where(and(eq(actions.id, turnId), eq(actions.userId, userId)));
  return row ? { ...row, text: row.text ?? '', truncated: row.truncated ?? false } : GONE;
}
