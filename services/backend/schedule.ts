import { purgeDeletedAccounts } from './features/account/deletion';
import { sweepExpired } from './core/actions/lifecycle';
import { removeExpiredSessions } from './core/sessions';
import { purgeDeletedConversations } from './features/chat/conversations';
import { saveProgress } from './core/text/live-text';
import type { Parts } from './parts';
import { consumeDue } from './features/purchases/consumption';

const SHARE_MS = 500;
const HOUR_MS = 3_600_000;

/** Every instance runs all of these; each is safe to run twice at once. */
export function scheduleChores(parts: Parts): void {
  const { chores, db, runner, media, liveReplies, settings } = parts;
  const sweepMs = (settings.LEASE_SECONDS * 1000) / 6;
  // In turn, because each of the two updates would pass over the rows that the other has locked.
  chores.repeat('tend running work', SHARE_MS, async () => {
    await chores.run('save progress', () => saveProgress(db, liveReplies));
    await runner.renewLeases();
    await runner.obeyStops();
  });
  chores.repeat('refund abandoned work', sweepMs, () => sweepExpired(db));
  chores.repeat('remove files', sweepMs, () => media.sweep());
  chores.repeat('purge chats', sweepMs, () => purgeDeletedConversations(db));
  chores.repeat('purge accounts', sweepMs, () => purgeDeletedAccounts(parts));
  chores.repeat('consume purchases', sweepMs, () => consumeDue(parts));
  chores.repeat('remove expired sessions', HOUR_MS, () => removeExpiredSessions(db));
}
