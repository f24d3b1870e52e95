import { createHmac } from 'node:crypto';
import type { Settings } from './settings';

const DEMO_HASH_KEY = 'demo';

/** Who a sign-in provider says that someone is. */
export interface Identity {
  provider: string;
  subject: string;
  displayName: string;
  email: string | null;
}

export type Identify = (idToken: string) => Promise<Identity>;

/** The one secret that all instances have in common. */
export const sharedSecretOf = (settings: Settings): string => settings.IDENTITY_HASH_KEY ?? DEMO_HASH_KEY;

/** What outlives an account of its person: enough to know them again, and not enough to say who they are. */
export function hashIdentity(
  { provider, subject }: Pick<Identity, 'provider' | 'subject'>,
  settings: Settings,
): string {
  return createHmac('sha256', sharedSecretOf(settings)).update(`${provider}:${subject}`).digest('hex');
}
