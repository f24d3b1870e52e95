import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Page } from '../../../contract/fields';
import type { Writing } from '../../../contract/writing';
import { OUTCOME_COLUMNS } from '../../core/actions/read';
import type { Db } from '../../core/db/database';
import { readPage } from '../../core/db/paging';
import { actions } from '../../core/db/tables';
import { found } from '../../core/http/errors';
import { textSoFar } from '../../core/text/pieces';
import type { TextHome } from '../../core/text/text-job';
import { writings } from './tables';

const COLUMNS = { ...getTableColumns(writings), ...OUTCOME_COLUMNS, output: textSoFar(writings.output) };
const OF_ITS_ACTION = eq(actions.id, writings.id);

export const ownWriting = (userId: string, id: string): SQL | undefined =>
  and(eq(writings.id, id), eq(writings.userId, userId));

function describe(row: Omit<Writing, 'createdAt'> & { createdAt: Date }): Writing {
  const { id, tool, input, options, state, output, score, truncated, saved, refunded, reason } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, tool, input, options, state, output, score, truncated, saved, refunded, reason, createdAt };
}

export async function requireWriting(db: Db, userId: string, id: string): Promise<Writing> {
  const rows = await db.select(COLUMNS).from(writings).innerJoin(actions, OF_ITS_ACTION).where(ownWriting(userId, id));
  return describe(found(rows, 'result'));
}

export function listWritings(db: Db, userId: string, cursor: number | undefined): Promise<Page<Writing>> {
  return readPage(db.select(COLUMNS).from(writings).innerJoin(actions, OF_ITS_ACTION), {
    filter: eq(writings.userId, userId),
    position: writings.position,
    cursor,
    toItem: (row) => describe(row),
  });
}

export const OUTPUTS: TextHome = {
  async store(tx, id, { text, truncated }) {
    const [stored] = await tx
      .update(writings)
      .set({ output: text, truncated })
      .where(eq(writings.id, id))
      .returning({ id: writings.id });
    return stored?.id;
  },
  async read(db, id) {
    const [stored] = await db
      .select({ id: writings.id, text: writings.output, truncated: writings.truncated })
      .from(writings)
      .where(eq(writings.id, id));
    return stored;
  },
};
