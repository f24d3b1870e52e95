import { and, desc, eq, lt, ne } from 'drizzle-orm';
import type { Db } from '../../core/db/database';
import { actions } from '../../core/db/tables';
import type { PromptMessage } from '../../providers/openai-messages';
import { OF_ITS_TURN } from './messages';
import { messages } from './tables';

const FIRST_PAGE = 40;
// The chat templates of many local models refuse anything but strict turns that open with the user.
const DELETED = '(This message was deleted.)';

type Turn = Partial<Record<'id' | 'user' | 'assistant', string>>;

/** Newest first. Refunded turns are left out: a blocked question would get every later one blocked too. */
async function* paidTurns(db: Db, conversationId: string): AsyncGenerator<Turn> {
  let before: number | undefined;
  let turn: Turn = {};
  for (let size = FIRST_PAGE; ; size *= 4) {
    const rows = await db
      .select({ turnId: messages.turnId, role: messages.role, text: messages.text, position: messages.position })
      .from(messages)
      .innerJoin(actions, OF_ITS_TURN)
      .where(
        and(
          eq(messages.conversationId, conversationId),
          before === undefined ? undefined : lt(messages.position, before),
          ne(actions.state, 'pending'),
          eq(actions.refunded, 0),
        ),
      )
      .orderBy(desc(messages.position))
      .limit(size);
    for (const { turnId, role, text } of rows) {
      if (turn.id && turn.id !== turnId) yield turn;
      turn = { ...(turn.id === turnId && turn), id: turnId, [role]: text };
    }
    if (rows.length < size) break;
    before = rows.at(-1)?.position;
  }
  if (turn.id) yield turn;
}

/** The latest whole turns that fit in so many characters, oldest first. */
export async function readHistory(db: Db, conversationId: string, characters: number): Promise<PromptMessage[]> {
  const newestFirst: PromptMessage[] = [];
  let room = characters;
  for await (const { user = DELETED, assistant = DELETED } of paidTurns(db, conversationId)) {
    room -= user.length + assistant.length;
    if (room < 0) break;
    newestFirst.push({ role: 'assistant', content: assistant }, { role: 'user', content: user });
  }
  return newestFirst.reverse();
}
