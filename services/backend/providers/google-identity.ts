import { OAuth2Client } from 'google-auth-library';
import { storable } from '../../contract/limits';
import { Refusal } from '../core/http/errors';
import type { Identify } from '../core/identity';

/** Without an audience, the library would accept a token that was issued to any other app. */
export function googleIdentity(audience: [string, ...string[]], certificatesUrl?: string): Identify {
  const client = new OAuth2Client({
    transporterOptions: { timeout: 10_000 },
    endpoints: certificatesUrl ? { oauth2FederatedSignonPemCertsUrl: certificatesUrl } : {},
  });
  return async (idToken) => {
    const payload = await client.verifyIdToken({ idToken, audience }).then(
      (ticket) => ticket.getPayload(),
      (error: Error) => {
        if (!error.message.startsWith('Failed to retrieve verification certificates')) return undefined;
        throw new Refusal('unavailable', "Google can't be reached to check the sign-in. Try again.");
      },
    );
    if (!payload?.sub) throw new Refusal('sign_in_failed', 'This is not a valid Google ID token for this app.');
    const email = (payload.email_verified && payload.email) || null;
    return { provider: 'google', subject: payload.sub, displayName: storable(payload.name ?? ''), email };
  };
}
