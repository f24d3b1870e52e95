import { afterAll, afterEach, expect } from 'vitest';
import { auditAtRest } from './audit';
import { uuid } from './client';
import { startReplicate } from './replicate';
import { startWorld } from './world';

/** A server with 100 credits for each user, whose videos the test ends itself. */
export async function startVideoWorld({ env = {}, ...options } = {}) {
  const replicate = await startReplicate();
  afterAll(() => replicate.close());
  afterEach(() => void (replicate.intercept = undefined));
  const settings = { REPLICATE_BASE_URL: replicate.url, REPLICATE_API_TOKEN: 'r8_test', WELCOME_CREDITS: '100' };
  const world = await startWorld({
    env: { ...settings, VIDEO_POLL_SECONDS: '1', LEASE_SECONDS: '10', ...env },
    ...options,
  });

  const order = (user, { id = uuid(), ...changes } = {}) =>
    user.call('POST', '/videos', { id, prompt: `A fox runs ${id}`, style: 'cinematic', ...changes });

  async function until(user, id, state) {
    await expect.poll(async () => (await user.get(`/videos/${id}`)).state).toBe(state);
    return user.get(`/videos/${id}`);
  }

  /** A video that the provider is working on. */
  async function running(user, changes?) {
    const { id } = (await order(user, changes)).body;
    await until(user, id, 'running');
    return { id, prediction: replicate.made(id)[0] };
  }

  async function finished(user, changes?) {
    const { id, prediction } = await running(user, changes);
    await prediction.end('succeeded');
    return until(user, id, 'done');
  }

  const atRest = () => expect.poll(async () => auditAtRest(world.sql, await world.files())).toEqual([]);
  return { ...world, replicate, order, until, running, finished, atRest };
}
