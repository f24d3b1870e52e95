import { spawn } from 'node:child_process';
import { EXPO_CLI, EXPO_ENV } from './expo';

const API_PORT = process.env.PORT ?? '3000';
const APP_PORT = '8081';

const serverEnv = {
  ...process.env,
  PORT: API_PORT,
  WEB_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
};
const appEnv = { ...EXPO_ENV, BROWSER: 'none', EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}` };

const children = [
  spawn(process.execPath, ['--watch', '--watch-preserve-output', '--import', 'tsx', 'services/backend/main.ts'], {
    env: serverEnv,
    stdio: ['ignore', 1, 2],
  }),
  spawn(process.execPath, [EXPO_CLI, 'start', '--web', '--port', APP_PORT], { env: appEnv, stdio: 'inherit' }),
];

const stopAll = (): void => children.forEach((child) => child.kill());
for (const child of children) child.on('exit', stopAll);
process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
console.log(`The app, with hot reload: http://localhost:${APP_PORT}`);
