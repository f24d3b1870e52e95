import type { ActionRunner } from './actions/runner';
import type { LiveReplies } from './chat/live-replies';
import type { Chores } from './chores';
import type { Db } from './db/database';
import type { MediaFolder } from './images/media-folder';
import type { Logger } from './log';
import type { Providers } from './providers/choose';
import type { Settings } from './settings';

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
