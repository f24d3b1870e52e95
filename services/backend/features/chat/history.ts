import { and, desc, eq, lt, ne, sql } from 'drizzle-orm';
import { storable } from '../../../contract/limits';
import type { Db } from '../../core/db/database';
import { prepared } from '../../core/db/prepared';
import { actions } from '../../core/db/tables';
import { OF_ITS_TURN, shownIn } from './messages';
import { photosOfMessage } from './photos';
import { messages } from './tables';

const FIRST_PAGE = 40;
/** What a photo counts as. A model reads one as about a thousand tokens. */
const CHARACTERS_PER_PHOTO = 4000;
/** A reply cannot be continued from less than its end, however small the window is. */
const LEAST_OF_A_CUT_REPLY = 4000;
// The chat templates of many local models refuse anything but strict turns that open with the user.
const DELETED = '(This message was deleted.)';

export interface PastTurn {
  question: string;
  fileIds: string[];
  reply: string;
  truncated: boolean;
}

const UNREAD: PastTurn = { question: DELETED, fileIds: [], reply: DELETED, truncated: false };

/** Refunded turns are left out: a blocked question would get every later one blocked too. */
const readPaid = prepared('read the history', ['chatId', 'before', 'size'], (db, { chatId, before }) =>
  db
    .select({
      turnId: messages.turnId,
      role: messages.role,
      text: messages.text,
      truncated: messages.truncated,
      position: messages.position,
      fileIds: photosOfMessage('fileId'),
    })
    .from(messages)
    .innerJoin(actions, OF_ITS_TURN)
    .where(and(shownIn(chatId), lt(messages.position, before), ne(actions.state, 'pending'), eq(actions.refunded, 0)))
    .orderBy(desc(messages.position))
    .limit(sql.placeholder('size')),
);

/** Newest first. */
async function* paidTurns(db: Db, chatId: string): AsyncGenerator<PastTurn> {
  let before: number | undefined = Number.MAX_SAFE_INTEGER;
  let turnId: string | undefined;
  let turn = UNREAD;
  for (let size = FIRST_PAGE; before !== undefined; size *= 4) {
    const rows = await readPaid(db, { chatId, before, size });
    for (const { role, text, fileIds, truncated, ...row } of rows) {
      if (turnId && turnId !== row.turnId) {
        yield turn;
        turn = UNREAD;
      }
      turnId = row.turnId;
      turn = role === 'user' ? { ...turn, question: text, fileIds } : { ...turn, reply: text, truncated };
    }
    before = rows[size - 1]?.position;
  }
  if (turnId) yield turn;
}

/** The latest whole turns that fit in so many characters, oldest first. A last reply that was cut is always there. */
export async function readHistory(db: Db, chatId: string, characters: number): Promise<PastTurn[]> {
  const newestFirst: PastTurn[] = [];
  let room = characters;
  for await (const turn of paidTurns(db, chatId)) {
    room -= turn.question.length + turn.fileIds.length * CHARACTERS_PER_PHOTO;
    if (turn.reply.length > room) {
      const end = storable(turn.reply.slice(-Math.max(room, LEAST_OF_A_CUT_REPLY)));
      if (turn.truncated && newestFirst.length === 0) newestFirst.push({ ...turn, reply: end });
      break;
    }
    room -= turn.reply.length;
    newestFirst.push(turn);
  }
  return newestFirst.reverse();
}
