import { ACTION_ROUTES } from '../../contract/actions';
import type { Core } from '.';
import { requireAction } from './actions/read';
import { deleteRows, ownedBatch } from './db/purge';
import { actions, ledger } from './db/tables';
import type { Feature } from './feature';
import { removeSpentQuotas } from './quotas';
import { removeExpiredSessions } from './sessions';

const SHARE_MS = 500;
const TEN_MINUTES_MS = 600_000;

/** The routes, chores and purge of the core itself, which serve every paid tool. */
export function baseFeature({ db, runner, texts, media, usage, chores }: Core): Feature {
  return {
    routes(api) {
      api.on(ACTION_ROUTES.action, ({ user, params }) => requireAction(db, user.id, params.id));

      api.on(ACTION_ROUTES.watchText, async ({ user, params, query }) =>
        texts.watch(await texts.require(user.id, params.id), query.offset),
      );

      api.on(ACTION_ROUTES.stopText, async ({ user, params }) => {
        await texts.require(user.id, params.id);
        await runner.stop(user.id, params.id);
      });
    },
    chores: [
      {
        name: 'tend running work',
        everyMs: SHARE_MS,
        // In turn, because each of the two updates would pass over the rows that the other has locked.
        async pass() {
          await chores.run('save streamed text', () => texts.saveProgress());
          await runner.renewLeases();
          await runner.obeyStops();
        },
      },
      { name: 'refund abandoned work', pass: () => runner.refundAbandoned() },
      { name: 'remove files', pass: () => media.sweep() },
      { name: 'save usage', pass: () => usage.save() },
      { name: 'remove expired sessions', everyMs: TEN_MINUTES_MS, pass: () => removeExpiredSessions(db) },
      { name: 'remove spent quotas', everyMs: TEN_MINUTES_MS, pass: () => removeSpentQuotas(db) },
    ],
    purge: [
      {
        table: ledger,
        step: (tx, userId) =>
          tx
            .update(ledger)
            .set({ userId: null, actionId: null, note: null })
            .where(ownedBatch(tx, ledger, userId, ledger.position))
            .returning({ id: ledger.id }),
      },
      deleteRows(actions, actions.createdAt),
    ],
    close: () => chores.run('save usage', () => usage.save()),
  };
}
