import { join } from 'node:path';
import { FreeCalls } from './actions/free-calls';
import { ActionRunner } from './actions/runner';
import { Chores } from './chores';
import type { Db } from './db/database';
import type { Feature } from './feature';
import type { Logger } from './log';
import { MediaFolder } from './media/media-folder';
import type { Settings } from './settings';
import { StreamedTexts } from './text/streamed-texts';
import { UsageTally } from './usage';

/** What every feature is built on. */
export interface Core {
  settings: Settings;
  log: Logger;
  db: Db;
  chores: Chores;
  runner: ActionRunner;
  freeCalls: FreeCalls;
  usage: UsageTally;
  texts: StreamedTexts;
  media: MediaFolder;
  /** Filled once they are all built, so it is for handlers and chores to read. */
  features: Feature[];
}

export function createCore(settings: Settings, db: Db, log: Logger): Core {
  const chores = new Chores(log);
  const usage = new UsageTally(db);
  return {
    settings,
    log,
    db,
    chores,
    usage,
    runner: new ActionRunner({ db, settings, log, chores, usage }),
    freeCalls: new FreeCalls({ db, settings, log, usage }),
    texts: new StreamedTexts(db, log),
    media: new MediaFolder(db, join(settings.DATA_DIR, 'media'), 2 * settings.LEASE_SECONDS),
    features: [],
  };
}
