import { and, getTableColumns, gt, type SQL, sql } from 'drizzle-orm';
import type { Message, MessagePage, MessageQuery } from '../../../contract/chat';
import { PAGE_SIZE } from '../../../contract/limits';
import { OUTCOME_COLUMNS } from '../../core/actions/read';
import type { Db } from '../../core/db/database';
import { readPage } from '../../core/db/paging';
import { actions } from '../../core/db/tables';
import { found } from '../../core/http/errors';
import { messageOrTurn, OF_ITS_TURN, shownIn, TEXT } from './messages';
import { photosOfMessage } from './photos';
import { messages, SHOWN } from './tables';

const VERSIONS = sql<string[]>`array(select turn_id::text from ${messages} version
  where version.version_group = ${messages.versionGroup} group by turn_id order by min(version.position))`;

const COLUMNS = {
  ...getTableColumns(messages),
  ...OUTCOME_COLUMNS,
  text: TEXT,
  photoIds: photosOfMessage('id'),
  versions: VERSIONS,
};

function readOlder(db: Db, filter: SQL, cursor: number | undefined): Promise<MessagePage> {
  return readPage(db.select(COLUMNS).from(messages).innerJoin(actions, OF_ITS_TURN), {
    filter,
    position: messages.position,
    cursor,
    toItem: ({ id, turnId, role, text, mode, truncated, state, refunded, reason, createdAt, ...row }): Message => ({
      ...{ id, turnId, role, text, mode, truncated, createdAt: createdAt.toISOString() },
      ...(role === 'user' ? { state: 'done', refunded: 0, reason: null } : { state, refunded, reason }),
      ...(row.photoIds.length > 0 && { photoIds: row.photoIds }),
      ...(row.versions.length > 1 && { versions: row.versions }),
    }),
  });
}

/** The page that ends `count` messages after `position`. */
async function readUpTo(db: Db, filter: SQL, position: number, count: number): Promise<MessagePage> {
  const [newest, beyond] = await db
    .select({ position: messages.position })
    .from(messages)
    .where(and(filter, gt(messages.position, position)))
    .orderBy(messages.position)
    .offset(count - 1)
    .limit(2);
  const page = await readOlder(db, filter, newest && newest.position + 1);
  return newest && beyond ? { ...page, newerCursor: String(newest.position) } : page;
}

/** Newest first, whichever way the reader is paging. */
export async function listMessages(db: Db, chatId: string, query: MessageQuery): Promise<MessagePage> {
  const { cursor, after, around } = query;
  const shown = shownIn(chatId);
  if (after !== undefined) {
    const page = await readUpTo(db, sql`${shown} and ${gt(messages.position, after)}`, after, PAGE_SIZE);
    return { ...page, nextCursor: String(after + 1) };
  }
  if (!around) return readOlder(db, shown, cursor);

  const named = await db
    .select({ position: messages.position, hiddenWith: messages.hiddenWith })
    .from(messages)
    .where(messageOrTurn(chatId, around));
  const { position } = found(
    named.filter(({ hiddenWith }) => hiddenWith === SHOWN),
    'message',
  );
  return readUpTo(db, shown, position, PAGE_SIZE / 2);
}
