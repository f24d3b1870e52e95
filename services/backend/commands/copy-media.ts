import { existsSync } from 'node:fs';
import { StartError } from '../core/log';
import { chooseStore, mediaFolderOf } from '../core/media/choose-store';
import { copyFolder } from '../core/media/copy-folder';
import { loadSettings } from '../core/settings/env-file';

export async function copyMedia(): Promise<void> {
  const settings = loadSettings();
  const folder = mediaFolderOf(settings);
  if (!settings.S3_BUCKET) throw new StartError('Set S3_BUCKET and its keys: there is nowhere to copy to.');
  if (!existsSync(folder)) throw new StartError(`There is no folder ${folder}. Check DATA_DIR.`);

  const { copied, present, failed } = await copyFolder(folder, await chooseStore(settings));
  for (const { key, error } of failed) console.error(`${key}: ${String(error)}`);
  console.log(`Copied ${copied}, already there ${present}, failed ${failed.length}.`);
  if (failed.length > 0) process.exitCode = 1;
}
