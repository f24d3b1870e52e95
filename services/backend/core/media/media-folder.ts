import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { and, eq, gt, inArray, lte, sql } from 'drizzle-orm';
import { type Db, inSeconds, only, PURGE_BATCH } from '../db/database';
import { looseFiles } from './tables';
import type { Picture } from './picture';

const VARIANTS = ['file', 'thumbnail'] as const;
type Variant = (typeof VARIANTS)[number];

const NOW = sql`clock_timestamp()`;

/**
 * Image files. Each is named at all times by an image or by a row of `loose_files`, so a crash at any point
 * leaves nothing that the sweeper cannot find.
 */
export class MediaFolder {
  constructor(
    private readonly db: Db,
    private readonly root: string,
    /** How long a written file waits to be claimed. */
    private readonly graceSeconds: number,
  ) {}

  pathOf(fileId: string, variant: Variant): string {
    return join(this.root, fileId.slice(0, 2), `${fileId}.${variant}`);
  }

  async write(fileId: string, picture: Picture): Promise<void> {
    await this.db.insert(looseFiles).values({ fileId, removeAt: inSeconds(this.graceSeconds) });
    await mkdir(dirname(this.pathOf(fileId, 'file')), { recursive: true });
    // Flushed, because the charge that follows survives a power cut too.
    for (const variant of VARIANTS) await writeFile(this.pathOf(fileId, variant), picture[variant], { flush: true });
  }

  /** Throws if the grace is over, as the sweeper may have removed the files. */
  async claim(tx: Db, fileId: string): Promise<void> {
    only(
      await tx
        .delete(looseFiles)
        .where(and(eq(looseFiles.fileId, fileId), gt(looseFiles.removeAt, NOW)))
        .returning(),
    );
  }

  /** Removes a written file, unless it was claimed. */
  async discard(fileId: string): Promise<void> {
    const due = await this.db
      .update(looseFiles)
      .set({ removeAt: NOW })
      .where(eq(looseFiles.fileId, fileId))
      .returning();
    if (due.length > 0) await this.sweep();
  }

  /** In the transaction that deletes the files' images. */
  async letGo(tx: Db, removed: { fileId: string | null }[]): Promise<void> {
    const rows = removed.flatMap(({ fileId }) => (fileId ? [{ fileId }] : []));
    if (rows.length > 0) await tx.insert(looseFiles).values(rows);
  }

  /** True if there may be more. */
  sweep(): Promise<boolean> {
    return this.db.transaction(async (tx) => {
      const due = await tx
        .select()
        .from(looseFiles)
        .where(lte(looseFiles.removeAt, NOW))
        .limit(PURGE_BATCH)
        .for('update', { skipLocked: true });
      if (due.length === 0) return false;
      const ids = due.map(({ fileId }) => fileId);
      await Promise.all(ids.flatMap((id) => VARIANTS.map((variant) => rm(this.pathOf(id, variant), { force: true }))));
      await tx.delete(looseFiles).where(inArray(looseFiles.fileId, ids));
      return due.length === PURGE_BATCH;
    });
  }
}
