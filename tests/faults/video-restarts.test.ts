import { afterAll, expect, inject, test } from 'vitest';
import { auditAtRest } from '../support/audit';
import { Client, uuid } from '../support/client';
import { createDatabase, query } from '../support/postgres';
import { startReplicate } from '../support/replicate';
import { startProcess, temporaryFolder } from '../support/server-process';

const replicate = await startReplicate();
const folder = temporaryFolder();
const DATABASE_URL = await createDatabase(inject('postgres'));
const env = { DATABASE_URL, DATA_DIR: folder.path, REPLICATE_BASE_URL: replicate.url };
const launch = () => startProcess({ ...env, VIDEO_POLL_SECONDS: '1', LEASE_SECONDS: '2' }, folder.path);
let server = await launch();

afterAll(async () => {
  await Promise.all([server.stop('SIGKILL'), replicate.close()]);
  folder.remove();
});

async function order() {
  const [user, id] = [await Client.signIn(server.url), uuid()];
  await user.call('POST', '/videos', { id, prompt: id, style: 'action' });
  await expect.poll(() => replicate.made(id)).toHaveLength(1);
  return { id, prediction: replicate.made(id)[0], read: () => user.on(server.url).get(`/videos/${id}`) };
}

async function expectAfterRestart({ id, read }, wanted) {
  server = await launch();
  await expect.poll(read).toMatchObject(wanted);
  await expect.poll(() => auditAtRest((text) => query(DATABASE_URL, text), folder.path)).toEqual([]);
  expect(replicate.made(id)).toHaveLength(1);
}

test.each(['SIGKILL', 'SIGTERM'])(
  'a video outlives a %s in the middle of its download',
  { timeout: 60_000 },
  async (signal) => {
    const video = await order();
    const { deliver } = video.prediction;
    await new Promise((begun) => {
      video.prediction.deliver = (response) => response.write(Buffer.alloc(100_000), begun);
      video.prediction.end('succeeded');
    });
    await server.stop(signal);
    video.prediction.deliver = deliver;
    await expectAfterRestart(video, { state: 'done', refunded: 0 });
  },
);

test(
  'a SIGKILL before the answer to a submission refunds it, and it is not made again',
  { timeout: 60_000 },
  async () => {
    replicate.intercept = (_, next) => next().then(() => new Promise(() => {}));
    const video = await order();
    await server.stop('SIGKILL');
    replicate.intercept = undefined;
    await expectAfterRestart(video, { state: 'failed', reason: 'restart', refunded: 20 });
  },
);
