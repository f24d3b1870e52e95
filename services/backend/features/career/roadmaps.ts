import { and, desc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { Roadmap } from '../../../contract/career';
import type { Page } from '../../../contract/fields';
import { OUTCOME_COLUMNS } from '../../core/actions/read';
import type { Db } from '../../core/db/database';
import { readPage } from '../../core/db/paging';
import { actions } from '../../core/db/tables';
import { found, notFound } from '../../core/http/errors';
import { roadmaps } from './tables';

type RoadmapRow = typeof roadmaps.$inferSelect & Pick<Roadmap, 'state' | 'refunded' | 'reason'>;

const COLUMNS = { ...getTableColumns(roadmaps), ...OUTCOME_COLUMNS };
const ofItsAction = eq(actions.id, roadmaps.id);

function describeRoadmap(row: RoadmapRow): Roadmap {
  const { id, code, career, fit, resultId, usedResume, state, steps, refunded, reason } = row;
  const createdAt = row.createdAt.toISOString();
  return { id, code, career, fit, resultId, usedResume, state, steps, refunded, reason, createdAt };
}

export async function requireRoadmap(db: Db, userId: string, id: string): Promise<Roadmap> {
  const owned = and(eq(roadmaps.id, id), eq(roadmaps.userId, userId));
  const rows = await db.select(COLUMNS).from(roadmaps).innerJoin(actions, ofItsAction).where(owned);
  return describeRoadmap(found(rows, 'roadmap'));
}

export function listRoadmaps(db: Db, userId: string, cursor: number | undefined): Promise<Page<Roadmap>> {
  return readPage(db.select(COLUMNS).from(roadmaps).innerJoin(actions, ofItsAction), {
    filter: eq(roadmaps.userId, userId),
    position: roadmaps.position,
    cursor,
    toItem: describeRoadmap,
  });
}

/** By occupation code: the newest roadmap that is finished or under way, which the user need not pay for again. */
export async function openRoadmapIds(db: Db, userId: string, codes: string[]): Promise<Map<string, string>> {
  // One lookup for each code, since DISTINCT ON would read every roadmap of these jobs.
  const newest = db
    .select({ id: roadmaps.id })
    .from(roadmaps)
    .innerJoin(actions, ofItsAction)
    .where(
      and(
        eq(roadmaps.userId, userId),
        // As a range, so that only the index by job gives this order. The planner would walk all of a user's roadmaps.
        sql`${roadmaps.code} between wanted.code and wanted.code`,
        inArray(actions.state, ['pending', 'done']),
      ),
    )
    .orderBy(desc(roadmaps.code), desc(roadmaps.position))
    .limit(1)
    .as('newest');
  const rows = await db
    .select({ code: sql<string>`wanted.code`, id: newest.id })
    .from(sql`unnest(${sql.param(codes)}::text[]) as wanted(code)`)
    .crossJoinLateral(newest);
  return new Map(rows.map(({ code, id }) => [code, id]));
}

/** Under the user's lock, so that two steps checked at once are both kept. */
export async function checkStep(tx: Db, userId: string, id: string, index: number, done: boolean): Promise<Roadmap> {
  const roadmap = await requireRoadmap(tx, userId, id);
  const step = roadmap.steps[index];
  if (!step) throw notFound('step');
  const steps = roadmap.steps.with(index, { ...step, done });
  await tx.update(roadmaps).set({ steps }).where(eq(roadmaps.id, id));
  return { ...roadmap, steps };
}
