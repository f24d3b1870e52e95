import { sql } from 'drizzle-orm';
import pTimeout from 'p-timeout';
import { ACCOUNT_ROUTES } from '../../../contract/account';
import { STAND_INS, type StandIn } from '../../../contract/choices';
import type { Core } from '../../core';
import type { Feature } from '../../core/feature';
import { databaseDown } from '../../core/http/errors';

const HEALTH_MS = 3000;

interface Disclosed {
  standIns: Record<StandIn, boolean>;
  modelProvider: string | null;
  apple?: object;
}

export function statusFeature({ db, settings, runner }: Core, providers: Disclosed): Feature {
  return {
    routes(api) {
      api.on(ACCOUNT_ROUTES.health, async () => {
        runner.refuseWhenDraining();
        await pTimeout(db.execute(sql`select 1`), { milliseconds: HEALTH_MS }).catch(() => {
          throw databaseDown();
        });
        return { ready: true };
      });

      api.on(ACCOUNT_ROUTES.config, () => ({
        costs: runner.costs,
        welcomeCredits: settings.WELCOME_CREDITS,
        videoSeconds: settings.REPLICATE_VIDEO_INPUTS.duration,
        packs: settings.PACKS,
        standIns: STAND_INS.filter((part) => providers.standIns[part]),
        modelProvider: providers.modelProvider,
        googleWebClientId: settings.GOOGLE_WEB_CLIENT_ID ?? null,
        appleSignIn: providers.apple !== undefined,
        privacyPolicyUrl: settings.PRIVACY_POLICY_URL ?? null,
        supportContact: settings.SUPPORT_CONTACT ?? null,
      }));
    },
  };
}
