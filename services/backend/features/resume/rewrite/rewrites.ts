import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Page } from '../../../../contract/fields';
import type { Rewrite } from '../../../../contract/resume';
import { OUTCOME_COLUMNS } from '../../../core/actions/read';
import type { Db } from '../../../core/db/database';
import { readPage } from '../../../core/db/paging';
import { actions } from '../../../core/db/tables';
import { found } from '../../../core/http/errors';
import { resumeRewrites } from '../tables';

type RewriteRow = typeof resumeRewrites.$inferSelect & Pick<Rewrite, keyof typeof OUTCOME_COLUMNS>;

const COLUMNS = { ...getTableColumns(resumeRewrites), ...OUTCOME_COLUMNS };
const ofItsAction = eq(actions.id, resumeRewrites.id);

function describeRewrite(row: RewriteRow): Rewrite {
  const { id, resumeId, section, state, reason, refunded, passages, reviewed } = row;
  return { id, resumeId, section, state, reason, refunded, passages, reviewed, createdAt: row.createdAt.toISOString() };
}

export async function requireRewrite(db: Db, userId: string, id: string): Promise<Rewrite> {
  const owned = and(eq(resumeRewrites.id, id), eq(resumeRewrites.userId, userId));
  const rows = await db.select(COLUMNS).from(resumeRewrites).innerJoin(actions, ofItsAction).where(owned);
  return describeRewrite(found(rows, 'rewrite'));
}

export function listRewrites(db: Db, resumeId: string, cursor: number | undefined): Promise<Page<Rewrite>> {
  return readPage(db.select(COLUMNS).from(resumeRewrites).innerJoin(actions, ofItsAction), {
    filter: eq(resumeRewrites.resumeId, resumeId),
    position: resumeRewrites.position,
    cursor,
    toItem: describeRewrite,
  });
}
