import { sql } from 'drizzle-orm';
import { Hono } from 'hono';
import { STAND_INS } from '../../../contract/choices';
import { ROUTES } from '../../../contract/routes';
import { accountRoutes } from '../../features/account/routes';
import { authRoutes } from '../../features/auth/routes';
import { chatRoutes } from '../../features/chat/routes';
import { imageRoutes } from '../../features/images/routes';
import type { Parts } from '../../parts';
import { purchaseRoutes } from '../../features/purchases/routes';
import { reportRoutes } from '../../features/reports/routes';
import { Api, type Env } from './api';
import { answerError, notFound, Refusal } from './errors';
import { guardOrigins } from './origins';
import { serveWebBuild } from './web-build';

function statusRoutes(api: Api, { db, settings, providers, runner }: Parts): void {
  api.on(ROUTES.health, async () => {
    runner.refuseWhenDraining();
    await db.execute(sql`select 1`).catch(() => {
      throw new Refusal('unavailable', 'The database does not answer.');
    });
    return { ready: true };
  });

  api.on(ROUTES.config, () => ({
    costs: runner.costs,
    welcomeCredits: settings.WELCOME_CREDITS,
    packs: settings.PACKS,
    standIns: STAND_INS.filter((part) => providers.standIns[part]),
    modelProvider: providers.modelProvider,
    googleWebClientId: settings.GOOGLE_WEB_CLIENT_ID ?? null,
    privacyPolicyUrl: settings.PRIVACY_POLICY_URL ?? null,
    supportContact: settings.SUPPORT_CONTACT ?? null,
  }));
}

export function createApp(parts: Parts, webFolder: string | undefined): Hono<Env> {
  const api = new Api(parts.db);
  const features = [statusRoutes, authRoutes, accountRoutes, chatRoutes, imageRoutes, purchaseRoutes, reportRoutes];
  for (const addRoutes of features) addRoutes(api, parts);
  parts.providers.addDemoRoutes?.(api);
  api.hono.all('*', () => {
    throw notFound('route');
  });

  const app = new Hono<Env>()
    .onError((error, c) => answerError(error, c, parts.log))
    .use(guardOrigins(parts.settings))
    .route('/api', api.hono);
  return webFolder ? app.route('/', serveWebBuild(webFolder)) : app;
}
