import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Page } from '../../../contract/fields';
import type { GeneratedImage } from '../../../contract/images';
import { OUTCOME_COLUMNS } from '../../core/actions/read';
import type { Db } from '../../core/db/database';
import { readPage } from '../../core/db/paging';
import { actions } from '../../core/db/tables';
import { images } from './tables';
import { found } from '../../core/http/errors';

export type ImageRow = typeof images.$inferSelect & Pick<GeneratedImage, 'state' | 'refunded' | 'reason'>;

const COLUMNS = { ...getTableColumns(images), ...OUTCOME_COLUMNS };
const ofItsAction = eq(actions.id, images.id);

export function describeImage(row: ImageRow): GeneratedImage {
  const { id, prompt, style, size, transparent, originalId, fileId, format } = row;
  const { state, refunded, reason } = row;
  return {
    ...{ id, prompt, style, size, transparent, originalId, state, refunded, reason, format },
    url: fileId && `/api/images/${id}/file`,
    thumbnailUrl: fileId && `/api/images/${id}/thumbnail`,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function requireImage(db: Db, userId: string, id: string): Promise<ImageRow> {
  const owned = and(eq(images.id, id), eq(images.userId, userId));
  return found(await db.select(COLUMNS).from(images).innerJoin(actions, ofItsAction).where(owned), 'image');
}

export function listImages(db: Db, userId: string, cursor: number | undefined): Promise<Page<GeneratedImage>> {
  return readPage(db.select(COLUMNS).from(images).innerJoin(actions, ofItsAction), {
    filter: eq(images.userId, userId),
    position: images.position,
    cursor,
    toItem: describeImage,
  });
}
