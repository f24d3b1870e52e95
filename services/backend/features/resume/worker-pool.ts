import { dirname, extname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import workerpool, { type Pool } from 'workerpool';

const THIS_FILE = fileURLToPath(import.meta.url);

interface PoolOptions {
  maxWorkers: number;
  /** Flags for Node, such as limits on memory. */
  flags?: string[];
  /** The whole environment. None of the server's settings or keys reach a worker. */
  env?: Record<string, string>;
}

/**
 * Workers are processes, because a thread can't be stopped inside native code, nor held to a limit on memory.
 * A worker's file stands beside this one, in the source and in the bundle.
 */
export function workerPool(name: 'pdf-worker' | 'document-worker', options: PoolOptions): Pool {
  const [folder, extension] = [dirname(THIS_FILE), extname(THIS_FILE)];
  const loader = extension === '.ts' ? ['--import', 'tsx'] : [];
  return workerpool.pool(join(folder, `${name}${extension}`), {
    workerType: 'process',
    maxWorkers: options.maxWorkers,
    // What a library prints could quote a user's document. As events that nobody hears, it stays out of the log.
    emitStdStreams: true,
    forkOpts: {
      cwd: folder,
      env: options.env ?? {},
      execArgv: [...loader, ...(options.flags ?? [])],
      serialization: 'advanced',
    },
  });
}
