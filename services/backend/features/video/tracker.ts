import type { Core } from '../../core';
import { NotTaken } from '../../providers/replicate';
import { type HeldJob, type Lane, LANES, VideoQueue } from './queue';
import { type StepParts, VideoSteps } from './steps';

/** Enough to keep up the pace while some steps wait for a download or a slow answer. */
const STEPS_AT_ONCE = 200;

/** Takes the steps that are due, on every instance. All that it knows of a job is in the database. */
export class VideoTracker {
  private readonly core: Core;
  private readonly queue: VideoQueue;
  private readonly steps: VideoSteps;
  private readonly stopping = new AbortController();
  private readonly inHand = new Map<string, Promise<void>>();
  private passing: Promise<void> | undefined;

  constructor(parts: Omit<StepParts, 'stopping'>) {
    this.core = parts.core;
    this.queue = new VideoQueue(parts.core.db, parts.core.settings);
    this.steps = new VideoSteps({ ...parts, stopping: this.stopping.signal });
  }

  /** Begins steps, and does not wait for them. It never rejects, and a call during a pass joins that pass. */
  pass(): Promise<void> {
    if (this.stopping.signal.aborted) return Promise.resolve();
    return (this.passing ??= this.core.chores
      .run('take video jobs', () => this.takeDue())
      .finally(() => (this.passing = undefined)));
  }

  /** Finishes the calls that are under way, and leaves the downloads to the next instance. */
  async close(): Promise<void> {
    this.stopping.abort();
    await this.passing;
    await Promise.all(this.inHand.values());
  }

  private async takeDue(): Promise<void> {
    if (this.inHand.size > 0) await this.queue.renew([...this.inHand.keys()]);
    for (const lane of LANES) {
      for (const job of await this.queue.take(lane, STEPS_AT_ONCE - this.inHand.size)) {
        // A hold can lapse while the database is down, although its step goes on here.
        if (this.inHand.has(job.id)) continue;
        const step = this.step(lane, job).catch((error: unknown) =>
          this.core.log.error({ action: job.id, error }, 'a video job could not be put back'),
        );
        this.inHand.set(
          job.id,
          step.finally(() => this.inHand.delete(job.id)),
        );
      }
    }
  }

  private async step(lane: Lane, job: HeldJob): Promise<void> {
    try {
      await this.steps.take(job);
    } catch (error) {
      this.core.metrics.countProviderError('video', error);
      this.core.log.warn({ action: job.id, kind: 'video', error }, 'a step of a video will be tried again');
      if (error instanceof NotTaken && error.throttledSeconds) await this.queue.pause(lane, error.throttledSeconds);
    }
    await this.queue.putBack(job.id);
  }
}
