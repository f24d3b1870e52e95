import { eq } from 'drizzle-orm';
import { ROUTES } from '../../../contract/routes';
import { listLedger } from '../../core/ledger';
import { users } from '../../core/db/tables';
import type { Api } from '../../core/http/api';
import type { Parts } from '../../parts';
import { deleteAccount } from './deletion';

export function accountRoutes(api: Api, parts: Parts): void {
  const { db } = parts;

  api.on(ROUTES.account, ({ user }) => user.account);

  api.on(ROUTES.changeAccount, async ({ user, body }) => {
    await db.update(users).set(body).where(eq(users.id, user.id));
    return { ...user.account, ...body };
  });

  api.on(ROUTES.deleteAccount, ({ user }) => deleteAccount(parts, user.id));

  api.on(ROUTES.ledger, ({ user, query }) => listLedger(db, user.id, query.cursor));
}
