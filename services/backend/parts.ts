import type { ActionRunner } from './core/actions/runner';
import type { LiveReplies } from './core/text/live-text';
import type { Chores } from './core/chores';
import type { Db } from './core/db/database';
import type { MediaFolder } from './core/media/media-folder';
import type { Logger } from './core/log';
import type { Providers } from './setup/providers';
import type { Settings } from './core/settings';

/** What the features are built from. */
export interface Parts {
  settings: Settings;
  log: Logger;
  db: Db;
  providers: Providers;
  runner: ActionRunner;
  chores: Chores;
  media: MediaFolder;
  liveReplies: LiveReplies;
}
