import { and, inArray, not, type SQL } from 'drizzle-orm';
import pRetry from 'p-retry';
import type { ActionKind } from '../../../contract/choices';
import { asUser, lockUser } from '../ledger';
import { type Db, inSeconds } from '../db/database';
import { actions } from '../db/tables';
import { sha256 } from '../hash';
import { Refusal } from '../http/errors';
import { type Logger, WorkError } from '../log';
import type { Settings } from '../settings';
import { endAction, type Ending, endRunning, IS_RUNNING, openAction, runningOf, stillRunning } from './lifecycle';

/** The part of a paid action that is particular to its feature. It holds no money logic. */
export interface Job {
  /** The user has been given some of the result. */
  readonly delivered: boolean;
  /** Stores the request and a placeholder result, in the transaction that takes the credits. */
  prepare(tx: Db): Promise<unknown>;
  /** Calls the provider, outside any transaction. A throw fails the action. */
  work(signal: AbortSignal): Promise<'done' | 'blocked'>;
  /** Stores the result, in the transaction that ends the action. */
  keep(tx: Db, ending: Ending): Promise<unknown>;
  /** Called last for a job whose work began, whether or not its result was kept. */
  release(): Promise<void> | void;
}

export interface Intent {
  id: string;
  userId: string;
  kind: ActionKind;
  /** What makes two requests with one id the same request. */
  input: unknown[];
}

interface Running {
  controller: AbortController;
  ended: Promise<void>;
}

const RENEWALS_PER_LEASE = 6;
const STOPPED = new WorkError('stopped');

/** Runs every paid action of this instance, from its charge to its one ending. */
export class ActionRunner {
  readonly costs: Record<ActionKind, number>;
  private readonly running = new Map<string, Running>();
  private readonly opening = new Set<Promise<unknown>>();
  private draining = false;
  private renewedAt = 0;

  constructor(
    private readonly db: Db,
    private readonly settings: Settings,
    private readonly log: Logger,
  ) {
    this.costs = { chat: settings.COST_CHAT ?? 1, image: settings.COST_IMAGE ?? 4 } as Record<ActionKind, number>;
  }

  /** Charges and starts the job, unless the intent is a repeat. Gives the balance. */
  async start(intent: Intent, job: Job): Promise<number> {
    this.refuseWhenDraining();
    const opening = this.open(intent, job);
    this.opening.add(opening);
    return opening.finally(() => this.opening.delete(opening));
  }

  /** Stops a user's running actions. One on another instance stops at that instance's next `obeyStops`. */
  async stop(userId: string, scope?: SQL): Promise<void> {
    const flagged = await asUser(this.db, userId, (tx) =>
      tx.update(actions).set({ stopRequested: true }).where(runningOf(userId, scope)).returning({ id: actions.id }),
    );
    await Promise.all(flagged.map(({ id }) => this.abort(id)));
  }

  /** Deletes something of a user's, after the running actions in `scope` have ended. */
  async endThen(userId: string, scope: SQL | undefined, remove: (tx: Db) => Promise<unknown>): Promise<void> {
    await this.stop(userId, scope);
    await asUser(this.db, userId, async (tx) => {
      await endRunning(tx, userId, scope);
      await remove(tx);
    });
  }

  /** Aborts local work that was stopped or ended from elsewhere. */
  async obeyStops(): Promise<void> {
    const ids = [...this.running.keys()];
    if (ids.length === 0) return;
    const wanted = await this.db
      .select({ id: actions.id })
      .from(actions)
      .where(and(inArray(actions.id, ids), IS_RUNNING, not(actions.stopRequested)));
    const goesOn = new Set(wanted.map(({ id }) => id));
    for (const id of ids) if (!goesOn.has(id)) void this.abort(id);
  }

  async renewLeases(): Promise<void> {
    const due = performance.now() - this.renewedAt > (this.settings.LEASE_SECONDS * 1000) / RENEWALS_PER_LEASE;
    if (this.running.size === 0 || !due) return;
    await this.db
      .update(actions)
      .set({ leaseUntil: inSeconds(this.settings.LEASE_SECONDS) })
      .where(stillRunning([...this.running.keys()]));
    this.renewedAt = performance.now();
  }

  refuseWhenDraining(): void {
    if (this.draining) throw new Refusal('unavailable', 'The server is restarting. Try again.');
  }

  /** Takes no more work, and waits for what it has. */
  async drain(): Promise<void> {
    this.draining = true;
    await Promise.allSettled(this.opening);
    await Promise.all([...this.running.values()].map(({ ended }) => ended));
  }

  private async open(intent: Intent, job: Job): Promise<number> {
    const { id, userId, kind, input } = intent;
    const order = { id, userId, kind, cost: this.costs[kind], inputHash: sha256(JSON.stringify([kind, input])) };
    const { balance, repeat } = await asUser(this.db, userId, async (tx, before) => {
      const after = await openAction(tx, order, before, this.settings.LEASE_SECONDS);
      if (after !== undefined) await job.prepare(tx);
      return { balance: after ?? before, repeat: after === undefined };
    });
    if (!repeat) {
      const controller = new AbortController();
      const ended = this.run(intent, job, controller).finally(() => this.running.delete(id));
      this.running.set(id, { controller, ended });
    }
    return balance;
  }

  private abort(id: string): Promise<void> | undefined {
    const running = this.running.get(id);
    running?.controller.abort(STOPPED);
    return running?.ended;
  }

  private async run({ id, userId, kind }: Intent, job: Job, controller: AbortController): Promise<void> {
    const { signal } = controller;
    const deadline = setTimeout(
      () => controller.abort(new WorkError('deadline')),
      this.settings.DEADLINE_SECONDS * 1000,
    );
    const state = await job.work(signal).catch((error: unknown) => {
      if (signal.reason === STOPPED) return 'stopped' as const;
      this.log.warn({ kind, error: signal.aborted ? signal.reason : error }, 'an action failed and is refunded');
      return 'failed' as const;
    });
    clearTimeout(deadline);

    const ending = { state, delivered: job.delivered };
    const settle = (): Promise<void> =>
      this.db.transaction(async (tx) => {
        await lockUser(tx, userId);
        if (await endAction(tx, id, ending)) await job.keep(tx, ending);
      });
    // The retries ride out a database restart. Past them the lease runs out, and the sweeper refunds.
    const patience = {
      forever: true,
      minTimeout: 100,
      maxTimeout: 1000,
      maxRetryTime: this.settings.LEASE_SECONDS * 1000,
    };
    await pRetry(settle, patience)
      .finally(() => job.release())
      .catch((error: unknown) => this.log.error({ kind, error }, 'an action could not be settled'));
  }
}
