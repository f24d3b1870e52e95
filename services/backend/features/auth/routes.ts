import { createHmac } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { ROUTES } from '../../../contract/routes';
import { post } from '../../core/ledger';
import { type Db, only } from '../../core/db/database';
import { users } from '../../core/db/tables';
import { welcomeGrants } from './tables';
import type { Api } from '../../core/http/api';
import type { Parts } from '../../parts';
import type { Identity } from '../../core/identity';
import type { Settings } from '../../core/settings';
import { ACCOUNT_COLUMNS, createSession, revokeSession } from '../../core/sessions';

const DEMO_HASH_KEY = 'demo';

async function welcome(tx: Db, userId: string, { provider, subject }: Identity, settings: Settings): Promise<void> {
  const identityHash = createHmac('sha256', settings.IDENTITY_HASH_KEY ?? DEMO_HASH_KEY)
    .update(`${provider}:${subject}`)
    .digest('hex');
  const [first] = await tx.insert(welcomeGrants).values({ identityHash }).onConflictDoNothing().returning();
  if (first) await post(tx, { userId, delta: settings.WELCOME_CREDITS, reason: 'welcome' });
  else await tx.update(users).set({ welcomeWithheld: true }).where(eq(users.id, userId));
}

export function authRoutes(api: Api, { db, settings, providers }: Parts): void {
  api.on(ROUTES.signIn, async ({ body }) => {
    const identity = await providers.identify(body.idToken);
    const newId = crypto.randomUUID();
    return db.transaction(async (tx) => {
      const { id } = only(
        await tx
          .insert(users)
          .values({ id: newId, ...identity })
          .onConflictDoUpdate({
            target: [users.provider, users.subject],
            set: { displayName: identity.displayName, email: identity.email },
          })
          .returning({ id: users.id }),
      );
      if (id === newId) await welcome(tx, id, identity, settings);
      const account = only(await tx.select(ACCOUNT_COLUMNS).from(users).where(eq(users.id, id)));
      return { token: await createSession(tx, id), account };
    });
  });

  api.on(ROUTES.signOut, ({ user }) => revokeSession(db, user));
}
