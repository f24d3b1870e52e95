import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from './log';

/** Background work that the server waits for before it closes the database. */
export class Chores {
  private readonly closing = new AbortController();
  private readonly running = new Set<Promise<void>>();

  constructor(private readonly log: Logger) {}

  run(name: string, chore: () => Promise<unknown>): Promise<void> {
    const run: Promise<void> = chore()
      .catch((error: unknown) => this.log.error({ chore: name, error }, 'a chore failed'))
      .then(() => void this.running.delete(run));
    this.running.add(run);
    return run;
  }

  /** Runs a pass now and after each pause. A pass that answers true has more to do, and runs again at once. */
  repeat(name: string, pauseMs: number, pass: () => Promise<boolean | void>): void {
    const { signal } = this.closing;
    const loop = async (): Promise<void> => {
      while (!signal.aborted) {
        let more: boolean | void = false;
        await this.run(name, async () => (more = await pass()));
        // Even the shortest pause lets requests in between the passes of a long job.
        await sleep(more ? 1 : pauseMs, undefined, { ref: false });
      }
    };
    void loop();
  }

  async close(): Promise<void> {
    this.closing.abort();
    await Promise.all(this.running);
  }
}
