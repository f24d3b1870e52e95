import { generateKeyPairSync } from 'node:crypto';
import { SignJWT } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { Client } from '../../../../tests/support/client';
import { startWorld } from '../../../../tests/support/world';
import { Account } from '../../../contract/account';
import { listen } from '../../core/http/listen';
import { googleIdentity } from '../../providers/google-identity';

describe('with Google', async () => {
  const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
  const google = newKeys();
  let googleIsUp = true;
  const certificates = await listen((_, response) => {
    response.writeHead(googleIsUp ? 200 : 403, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify({ one: google.publicKey.export({ type: 'spki', format: 'pem' }) }));
  });
  afterAll(() => certificates.close());
  const world = await startWorld({ providers: { identify: googleIdentity(['our-app'], certificates.url) } });

  const now = Math.floor(Date.now() / 1000);
  const valid = {
    iss: 'accounts.google.com',
    aud: 'our-app',
    sub: '1',
    iat: now,
    exp: now + 3600,
    email: 'a@example.com',
    email_verified: true,
  };
  const send = (idToken) => new Client(world.url).call('POST', '/auth/google', { idToken });
  const signIn = async (claims, keys = google) =>
    send(
      await new SignJWT({ ...valid, ...claims }).setProtectedHeader({ alg: 'RS256', kid: 'one' }).sign(keys.privateKey),
    );

  test('an account follows the subject, and only a verified email is kept', async () => {
    const first = Account.strict().parse((await signIn({})).body.account);
    expect(first).toMatchObject({ balance: 30, email: 'a@example.com' });
    expect((await signIn({ email: 'b@example.com', email_verified: false })).body.account).toEqual({
      ...first,
      email: null,
    });
    expect((await signIn({ sub: '2' })).body.account.id).not.toBe(first.id);
  });

  test.each([
    ['of another app', () => signIn({ aud: 'another-app' })],
    ['of another issuer', () => signIn({ iss: 'elsewhere.example' })],
    ['that has expired', () => signIn({ iat: now - 7200, exp: now - 3600 })],
    ['that is forged', () => signIn({}, newKeys())],
    ['of the demo', () => send('demo:Ada')],
  ])('a token %s is refused', async (_, attempt) => {
    expect(await attempt()).toMatchObject({ status: 401, body: { error: { code: 'sign_in_failed' } } });
  });

  test('an outage at Google is not called a bad token', async () => {
    googleIsUp = false;
    expect((await signIn({})).status).toBe(503);
  });
});

describe('sessions', async () => {
  const world = await startWorld();

  test('are stored hashed, and sign-out revokes only its own', async () => {
    const [phone, tablet] = [await world.signIn('José Luis'), await world.signIn(' JOSE\u0301  luis ')];
    expect(tablet.id).toBe(phone.id);
    expect(JSON.stringify(await world.sql('select * from sessions'))).not.toContain(phone.token);
    await phone.call('POST', '/auth/sign-out');
    expect([(await phone.call('GET', '/me')).status, (await tablet.call('GET', '/me')).status]).toEqual([401, 200]);
  });

  test('are renewed by use, and expire without it', async () => {
    const user = await world.signIn();
    const own = `where user_id = '${user.id}'`;
    await world.sql(`update sessions set expires_at = now() + interval '1 hour' ${own}`);
    await user.get('/me');
    expect(await world.sql(`select expires_at > now() + interval '89 days' as renewed from sessions ${own}`)).toEqual([
      { renewed: true },
    ]);
    await world.sql(`update sessions set expires_at = now() ${own}`);
    expect((await user.call('GET', '/me')).status).toBe(401);
  });
});
