import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';

export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

export const EXPO_ENV = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // .env holds the server's settings, which have no business in the app's build.
  EXPO_NO_DOTENV: '1',
  EXPO_PUBLIC_FOLDER: 'assets/web',
};

/** Its output goes to standard error, which keeps that of `npm pack` to the file's name. */
export function expoExport(platforms: string[], folder: string, flags: string[] = []): void {
  const args = [
    EXPO_CLI,
    'export',
    ...platforms.flatMap((platform) => ['--platform', platform]),
    '--output-dir',
    folder,
    ...flags,
  ];
  const { status } = spawnSync(process.execPath, args, {
    env: { ...EXPO_ENV, NODE_ENV: 'production' },
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) throw new Error(`expo export failed for ${platforms.join(' and ')}`);
}
