import type { Identify } from '../core/identity';
import type { Settings } from '../core/settings';

export async function chooseIdentity({ GOOGLE_WEB_CLIENT_ID, GOOGLE_OTHER_CLIENT_IDS }: Settings): Promise<Identify> {
  if (!GOOGLE_WEB_CLIENT_ID) return (await import('../stand-ins/identity')).demoIdentity;
  return (await import('../providers/google-identity')).googleIdentity([
    GOOGLE_WEB_CLIENT_ID,
    ...GOOGLE_OTHER_CLIENT_IDS,
  ]);
}
