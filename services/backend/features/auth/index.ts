import { ACCOUNT_ROUTES } from '../../../contract/account';
import type { Core } from '../../core';
import type { Feature } from '../../core/feature';
import type { Identify } from '../../core/identity';
import { revokeSession } from '../../core/sessions';
import { signInWith } from './sign-in';

export function authFeature(core: Core, { identify }: { identify: Identify }): Feature {
  const signIn = signInWith(core);
  return {
    routes(api) {
      api.on(ACCOUNT_ROUTES.signIn, async ({ body }) => signIn(await identify(body.idToken)));
      api.on(ACCOUNT_ROUTES.signOut, ({ user }) => revokeSession(core.db, user));
    },
  };
}
