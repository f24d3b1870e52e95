import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { FolderStore } from './folder-store';
import type { MediaStore } from './store';

const COPIES_AT_ONCE = 8;

export interface Tally {
  copied: number;
  present: number;
  failed: { key: string; error: unknown }[];
}

async function* keysIn(root: string): AsyncGenerator<string[]> {
  for (const entry of await readdir(root, { withFileTypes: true })) {
    if (!entry.isDirectory()) continue;
    const names = await readdir(join(root, entry.name));
    yield names.filter((name) => /\.(file|thumbnail)$/.test(name)).map((name) => `${entry.name}/${name}`);
  }
}

/** Copies a media folder into another store. A file that is there with the right size is skipped, so it can be run again. */
export async function copyFolder(root: string, target: MediaStore): Promise<Tally> {
  const folder = new FolderStore(root);
  const tally: Tally = { copied: 0, present: 0, failed: [] };

  async function copy(key: string): Promise<void> {
    const size = await folder.size(key);
    if (size !== undefined && size === (await target.size(key))) return void tally.present++;
    const body = await folder.read(key);
    // A running server may have removed the file since the folder was listed.
    if (!body) return;
    await target.write(key, body).finally(() => body.destroy());
    tally.copied++;
  }

  const inTurn = pLimit(COPIES_AT_ONCE);
  for await (const keys of keysIn(root)) {
    await Promise.all(
      keys.map((key) => inTurn(copy, key).catch((error: unknown) => tally.failed.push({ key, error }))),
    );
  }
  return tally;
}
