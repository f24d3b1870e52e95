import { purgeDeletedAccounts } from './account/deletion';
import { sweepExpired } from './actions/book';
import { removeExpiredSessions } from './auth/sessions';
import { purgeDeletedConversations } from './chat/conversations';
import { saveProgress } from './chat/live-replies';
import type { Parts } from './parts';
import { consumeDue } from './purchases/consumption';

const SHARE_MS = 500;
const HOUR_MS = 3_600_000;

/** Every instance runs all of these; each is safe to run twice at once. */
export function scheduleChores(parts: Parts): void {
  const { chores, db, runner, media, liveReplies, settings } = parts;
  const sweepMs = (settings.LEASE_SECONDS * 1000) / 6;
  chores.repeat('save progress', SHARE_MS, () => saveProgress(db, liveReplies));
  chores.repeat('obey stops', SHARE_MS, () => runner.obeyStops());
  chores.repeat('renew leases', sweepMs, () => runner.renewLeases());
  chores.repeat('refund abandoned work', sweepMs, () => sweepExpired(db));
  chores.repeat('remove files', sweepMs, () => media.sweep());
  chores.repeat('purge chats', sweepMs, () => purgeDeletedConversations(db));
  chores.repeat('purge accounts', sweepMs, () => purgeDeletedAccounts(parts));
  chores.repeat('consume purchases', sweepMs, () => consumeDue(parts));
  chores.repeat('remove expired sessions', HOUR_MS, () => removeExpiredSessions(db));
}
