import { join, resolve } from 'node:path';
import { getRequestListener } from '@hono/node-server';
import { ActionRunner } from './core/actions/runner';
import { Chores } from './core/chores';
import type { OpenDatabase } from './core/db/database';
import { createApp } from './core/http/app';
import { listen } from './core/http/listen';
import { MediaFolder } from './core/media/media-folder';
import { createLogger, type Logger } from './core/log';
import type { Parts } from './parts';
import type { OnClose } from './setup/on-close';
import { chooseProviders, type Providers } from './setup/providers';
import { scheduleChores } from './schedule';
import { type Settings, StartError } from './core/settings';

const CLOSE_GRACE_MS = 2000;
const STALLED_SOCKET_MS = 60_000;

export interface Options {
  webFolder?: string;
  log?: Logger;
  /** In place of those that the settings choose. */
  providers?: Partial<Providers>;
}

export interface RunningServer {
  url: string;
  parts: Parts;
  /** Finishes running work first. */
  close(): Promise<void>;
}

async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Logger): Promise<OpenDatabase> {
  if (DATABASE_URL) return (await import('./core/db/postgres')).openPostgres(DATABASE_URL, log);
  return (await import('./core/db/embedded')).openEmbedded(resolve(DATA_DIR, 'database'));
}

async function assemble(settings: Settings, options: Options, onClose: OnClose): Promise<Parts> {
  const log = options.log ?? createLogger(settings.LOG_LEVEL);
  const providers = { ...(await chooseProviders(settings, onClose)), ...options.providers };
  const { db, close } = await openDatabase(settings, log);
  onClose(close);
  const chores = new Chores(log);
  onClose(() => chores.close());
  const runner = new ActionRunner(db, settings, log);
  const media = new MediaFolder(db, join(settings.DATA_DIR, 'media'), 2 * settings.LEASE_SECONDS);
  return { settings, log, db, providers, runner, chores, media, liveReplies: new Map() };
}

export async function startServer(settings: Settings, options: Options = {}): Promise<RunningServer> {
  const closers: (() => Promise<void>)[] = [];
  const close = async (): Promise<void> => {
    for (const closer of closers.splice(0).reverse()) await closer();
  };
  try {
    const parts = await assemble(settings, options, (closer) => closers.push(closer));
    const handle = getRequestListener(createApp(parts, options.webFolder).fetch);
    const http = await listen(handle, settings.HOST, settings.PORT).catch((error: NodeJS.ErrnoException) => {
      throw new StartError(
        `Can't listen on ${settings.HOST}:${settings.PORT} (${error.code}). Choose another PORT or HOST.`,
      );
    });
    http.server.timeout = STALLED_SOCKET_MS;
    closers.push(
      () => http.close(CLOSE_GRACE_MS),
      () => parts.runner.drain(),
    );
    scheduleChores(parts);
    return { url: http.url, parts, close };
  } catch (error) {
    await close();
    throw error;
  }
}
