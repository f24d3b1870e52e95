import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { Client, uuid } from '../../../../tests/support/client';
import { temporaryFolder } from '../../../../tests/support/server-process';
import { startWorld } from '../../../../tests/support/world';
import { sha256 } from '../../core/hash';
import { readSettings } from '../../core/settings';
import { appleIdentity } from '../../providers/apple-identity';
import { chooseApple } from '../../setup/sign-in';
import { startAppleStandIn } from '../../stand-ins/apple';
import { revokeDue } from './apple-tokens';

const newKeys = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
const { publicKey, privateKey } = newKeys();
const APP = { clientId: 'com.example.app', teamId: 'TEAM123456', keyId: 'KEY1234567' };

describe('with Apple', async () => {
  const standIn = await startAppleStandIn({ ...APP, publicKey });
  const impostor = await startAppleStandIn({ ...APP, publicKey });
  afterAll(() => Promise.all([standIn.close(), impostor.close()]));
  afterEach(() => Object.keys(standIn.faults).forEach((path) => delete standIn.faults[path]));
  const clientOf = (changes?) =>
    appleIdentity({ ...APP, privateKey, secret: 'secret', standInUrl: standIn.url, ...changes });
  const apple = clientOf();
  const world = await startWorld({ providers: { apple } });

  async function credentialOf(claims, from = standIn) {
    const nonce = uuid();
    return { nonce, ...(await from.authorize({ sub: uuid(), nonce: sha256(nonce), ...claims })) };
  }
  const send = (body) => new Client(world.url).call('POST', '/auth/apple', body);
  async function signIn(claims, name?) {
    const { token, account } = (await send({ ...(await credentialOf(claims)), name })).body;
    return { account, remove: () => new Client(world.url, token).call('DELETE', '/me') };
  }
  const holdsAccess = (sub) => [...standIn.refreshTokens.values()].includes(sub);
  const awaiting = () => world.sql('select user_id, attempts > 0 as tried from apple_tokens where due_at is not null');

  test('the config offers it', async () => {
    expect((await new Client(world.url).get('/config')).appleSignIn).toBe(true);
  });

  test('an account follows the subject, and keeps the name that Apple tells only once', async () => {
    const claims = { sub: uuid(), email: 'hidden@privaterelay.example', email_verified: 'true' };
    const { account } = await signIn(claims, ' Zoë\u0000 Ng ');
    expect(account).toMatchObject({ balance: 30, displayName: 'Zoë Ng', email: claims.email });
    expect((await signIn(claims)).account).toEqual(account);
    expect((await signIn({ ...claims, email_verified: 'false' })).account.email).toBeNull();
  });

  test('an email or a subject that another account has joins nothing, and each gets its own welcome', async () => {
    const other = await world.signIn('ada');
    await world.sql(`update users set email = 'ada@example.com' where id = '${other.id}'`);
    const { account } = await signIn({ sub: 'ada', email: 'ada@example.com', email_verified: true });
    expect([account.id === other.id, account.balance]).toEqual([false, 30]);
  });

  test.each([
    ['for another app', () => credentialOf({ aud: 'com.example.other' })],
    ['of another issuer', () => credentialOf({ iss: 'https://elsewhere.example' })],
    ['that has expired', () => credentialOf({ exp: Math.floor(Date.now() / 1000) - 600 })],
    ['that is forged', () => credentialOf({}, impostor)],
    ['without a nonce', () => credentialOf({ nonce: undefined })],
    ['with the hash as its nonce', async () => credentialOf({}).then((one) => ({ ...one, nonce: sha256(one.nonce) }))],
    ['that is no token', async () => ({ ...(await credentialOf({})), identityToken: 'demo:Ada' })],
    [
      "with another user's code",
      async () => ({ ...(await credentialOf({})), authorizationCode: (await credentialOf({})).authorizationCode }),
    ],
  ])('a credential %s is refused', async (_, make) => {
    expect(await send(await make())).toMatchObject({ status: 401, body: { error: { code: 'sign_in_failed' } } });
  });

  test('a credential works once, also when it comes twice at the same moment', async () => {
    const credential = await credentialOf({});
    const answers = await Promise.all([send(credential), send(credential)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('an outage at Apple, or a wrong key of ours, is not called a bad token', async () => {
    await expect(clientOf({ privateKey: newKeys().privateKey }).identify(await credentialOf({}))).rejects.toThrow(
      'Apple answered /auth/token with 400 invalid_client',
    );
    standIn.faults['/auth/token'] = 503;
    expect((await send(await credentialOf({}))).status).toBe(503);
    standIn.faults['/auth/keys'] = 503;
    await expect(clientOf().identify(await credentialOf({}))).rejects.toThrow("Apple's keys could not be fetched");
  });

  test('deletion revokes the token, which was never stored or logged in the clear, and the welcome stays given', async () => {
    const sub = uuid();
    const user = await signIn({ sub });
    const [token] = [...standIn.refreshTokens].find(([, owner]) => owner === sub);
    expect(JSON.stringify([await world.sql('select * from apple_tokens'), world.logged])).not.toContain(token);
    await user.remove();
    await revokeDue(world.core, apple);
    await expect.poll(awaiting).toEqual([]);
    expect(holdsAccess(sub)).toBe(false);
    expect((await signIn({ sub })).account).toMatchObject({ balance: 0, welcomeWithheld: true });
  });

  test('with Apple down the account still goes, and the revocation is repeated until it holds', async () => {
    const sub = uuid();
    const user = await signIn({ sub });
    standIn.faults['/auth/revoke'] = 503;
    expect((await user.remove()).status).toBe(204);
    await revokeDue(world.core, apple);
    expect([await awaiting(), holdsAccess(sub)]).toEqual([[{ user_id: null, tried: true }], true]);

    delete standIn.faults['/auth/revoke'];
    await world.sql('update apple_tokens set due_at = now() where due_at is not null');
    await revokeDue(world.core, apple);
    await expect.poll(awaiting).toEqual([]);
    expect(holdsAccess(sub)).toBe(false);
  });

  test('a late revocation does not undo a new sign-in', async () => {
    const sub = uuid();
    standIn.faults['/auth/revoke'] = 503;
    await (await signIn({ sub })).remove();
    await signIn({ sub });
    expect(await awaiting()).toEqual([]);
  });
});

describe('without Apple', async () => {
  const world = await startWorld({ embedded: true });

  test('the config does not offer it, and the route says why', async () => {
    const client = new Client(world.url);
    expect((await client.get('/config')).appleSignIn).toBe(false);
    const answer = await client.call('POST', '/auth/apple', {
      identityToken: 'a',
      authorizationCode: 'b',
      nonce: uuid(),
    });
    expect([answer.status, answer.body.error.message]).toEqual([503, expect.stringContaining('not set up')]);
  });
});

test("the operator's settings are checked at the start", async () => {
  const folder = temporaryFolder();
  const APPLE_KEY_FILE = join(folder.path, 'AuthKey.p8');
  const env = { APPLE_CLIENT_ID: APP.clientId, APPLE_TEAM_ID: APP.teamId, APPLE_KEY_ID: APP.keyId, APPLE_KEY_FILE };
  const choose = (changes?) => chooseApple(readSettings({ ...env, IDENTITY_HASH_KEY: 'k'.repeat(32), ...changes }));

  expect(() => readSettings({ ...env, APPLE_KEY_ID: '' })).toThrow('APPLE_KEY_ID is needed with APPLE_CLIENT_ID');
  await expect(choose({ IDENTITY_HASH_KEY: '' })).rejects.toThrow('IDENTITY_HASH_KEY is needed');
  await expect(choose()).rejects.toThrow("APPLE_KEY_FILE: can't read");
  writeFileSync(APPLE_KEY_FILE, publicKey.export({ type: 'spki', format: 'pem' }));
  await expect(choose()).rejects.toThrow('is not a .p8 key');
  writeFileSync(
    APPLE_KEY_FILE,
    `\uFEFF${privateKey.export({ type: 'pkcs8', format: 'pem' })}`.replaceAll('\n', '\r\n'),
  );
  await expect(choose()).resolves.toHaveProperty('identify');
  folder.remove();
});
