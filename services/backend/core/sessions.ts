import { randomBytes } from 'node:crypto';
import { and, eq, gt, isNotNull, lt, sql } from 'drizzle-orm';
import type { Account } from '../../contract/account';
import { type Db, inSeconds } from './db/database';
import { sessions, users } from './db/tables';
import { sha256 } from './hash';
import { signedOut } from './http/errors';

const DAY = 24 * 60 * 60;
const LIFETIME = 90 * DAY;

export const ACCOUNT_COLUMNS = {
  id: users.id,
  displayName: users.displayName,
  email: users.email,
  balance: users.balance,
  replyLanguage: users.replyLanguage,
  welcomeWithheld: users.welcomeWithheld,
};

export interface Caller {
  id: string;
  account: Account;
  tokenHash: string;
}

export async function createSession(tx: Db, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.insert(sessions).values({ tokenHash: sha256(token), userId, expiresAt: inSeconds(LIFETIME) });
  return token;
}

export async function authenticate(db: Db, authorization: string | undefined): Promise<Caller> {
  const token = authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  if (!token) throw signedOut();
  const tokenHash = sha256(token);
  const [session] = await db
    .select({ account: ACCOUNT_COLUMNS, dayOld: sql<boolean>`${sessions.expiresAt} < ${inSeconds(LIFETIME - DAY)}` })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, sql`now()`), isNotNull(users.subject)));
  if (!session) throw signedOut();
  if (session.dayOld) {
    await db
      .update(sessions)
      .set({ expiresAt: inSeconds(LIFETIME) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { id: session.account.id, account: session.account, tokenHash };
}

export async function revokeSession(db: Db, { tokenHash }: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function removeExpiredSessions(db: Db): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
}
