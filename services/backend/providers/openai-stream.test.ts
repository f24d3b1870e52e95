import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { startWorld } from '../../../tests/support/world';
import { TEXT_MAX } from '../core/text/clean-text';

const data = (value) => `data: ${JSON.stringify(value)}\n\n`;
const delta = (delta, finish_reason = null) => data({ choices: [{ delta, finish_reason }] });
const DONE = 'data: [DONE]\n\n';
const TEXT = 'Olá, 世界 🦊';
const OPENING =
  delta({ role: 'assistant', content: null }) +
  delta({ content: 'Olá, ' }) +
  ': keep-alive\n\n' +
  delta({ content: [{ type: 'text', text: '世界 ' }] }) +
  delta({ content: '🦊' });

const done = { state: 'done', text: TEXT, truncated: false, refunded: 0 };
const blocked = { state: 'blocked', text: '', refunded: 1 };
const failed = { state: 'failed', refunded: 1 };
const capped = { ...done, text: TEXT.padEnd(TEXT_MAX, 'x'), truncated: true };

/** What follows the opening, and what the reply must be. Some only count as an ending when the body then ends. */
const ENDINGS = {
  stop: { wire: delta({}, 'stop') + data({ choices: [], usage: { prompt_tokens: 1 } }) + DONE, reply: done },
  eos: { wire: delta({}, 'eos') + DONE, reply: done },
  'a finish reason alone': { wire: delta({}, 'stop'), reply: done },
  '[DONE] alone': { wire: DONE, reply: done },
  '[DONE] with no blank line': { wire: DONE.trimEnd(), reply: done, needsEnd: true },
  'junk after the finish': { wire: delta({}, 'stop') + delta({ content: 'late' }) + 'data: {\n\n', reply: done },
  length: { wire: delta({}, 'length') + DONE, reply: { ...done, truncated: true } },
  'our cap': { wire: delta({ content: 'x'.repeat(TEXT_MAX) }) + delta({}, 'stop') + DONE, reply: capped },
  refusal: { wire: delta({ refusal: 'No.' }) + delta({}, 'stop') + DONE, reply: blocked },
  'a refusal part': { wire: delta({ content: [{ type: 'refusal', refusal: 'No.' }] }) + DONE, reply: blocked },
  SAFETY: { wire: delta({}, 'SAFETY') + DONE, reply: blocked },
  'a block event': { wire: data({ error: { code: 'invalid_prompt' } }) + DONE, reply: blocked },
  'the reason error': { wire: delta({}, 'error') + DONE, reply: failed },
  'an error event': { wire: data({ error: 'Out of memory' }) + DONE, reply: failed },
  'an error object': { wire: data({ object: 'error', code: 500 }) + DONE, reply: failed },
  'an event named error': { wire: `event: error\n${data({ message: 'Oops' })}${DONE}`, reply: failed },
  'a field named error': { wire: `error: {"code":500}\n\n${DONE}`, reply: failed },
  'a broken event': { wire: `data: {"cho\n\n${DONE}`, reply: failed },
  'an endless event': { wire: `data: ${'x'.repeat(1_100_000)}`, reply: failed },
  'half an event': { wire: 'data: {"cho', reply: failed, needsEnd: true },
  nothing: { wire: '', reply: failed, needsEnd: true },
  'a dropped socket': { wire: '', reply: failed, drops: true },
  'a 500': { status: 500, wire: '<html>Bad gateway</html>', reply: failed, needsEnd: true },
  'a blocked prompt': { status: 400, wire: '{"error":{"code":"invalid_prompt"}}', reply: blocked, needsEnd: true },
};

// This server never closes an idle connection, so each one that closes was closed by us.
const provider = createServer({ keepAliveTimeout: 0 }).listen(0, '127.0.0.1');
await once(provider, 'listening');
afterAll(() => void provider.close());
const sockets = new Set();
provider.on('connection', (socket) => sockets.add(socket.on('close', () => sockets.delete(socket))));
const world = await startWorld({ env: { OPENAI_BASE_URL: `http://127.0.0.1:${provider.address().port}/v1` } });

function cutIntoPackets(bytes, cuts) {
  // Every ending is within the first 700 bytes but for its padding, and small packets split characters too.
  const edges = [0, ...cuts.map((cut) => cut % (bytes.length + 1)).sort((a, b) => a - b), bytes.length];
  return edges.slice(1).map((edge, index) => bytes.subarray(edges[index], edge));
}

async function play({ ending, cuts = [], lineEnd = '\n', leftOpen = false, stopAt = null }) {
  const { status = 200, wire, reply, needsEnd, drops } = ENDINGS[ending];
  const user = await world.signIn();
  const requested = once(provider, 'request');
  const turn = await user.ask('Hello');
  const [request, response] = await requested;
  request.resume();

  const body = status === 200 ? (OPENING + wire).replaceAll('\n', lineEnd) : wire;
  const packets = cutIntoPackets(Buffer.from(body), cuts);
  let stopping;
  response.writeHead(status);
  for (const [index, packet] of packets.entries()) {
    if (stopAt !== null && index === stopAt % packets.length) stopping = user.stop(turn);
    if (index < packets.length - 1) await sleep(2, response.write(packet));
    else if (drops) response.write(packet, () => response.destroy());
    else if (leftOpen && !needsEnd) response.write(packet);
    else response.end(packet);
  }

  const ends = [];
  for await (const event of turn.events) if (event.event === 'end') ends.push(event);
  await stopping;
  const [stored] = await user.messages(turn);
  expect(ends).toMatchObject([{ state: stored.state }]);
  if (stopping && stored.state === 'stopped') {
    expect(capped.text.startsWith(stored.text)).toBe(true);
    expect(stored.refunded).toBe(stored.text ? 0 : 1);
  } else expect(stored).toMatchObject(reply);
  expect(await user.balance()).toBe(29 + stored.refunded);
  await expect.poll(() => response.closed).toBe(true);
}

// Vitest fails the run on an error that nothing handles, which is what would end a server's process.

test.each(Object.keys(ENDINGS))('a reply that ends with %s, all in one packet', (ending) => play({ ending }));

test('any ending, in any packets, with a stop at any moment, ends its action once', { timeout: 120_000 }, async () => {
  const plays = fc.record({
    ending: fc.constantFrom(...Object.keys(ENDINGS)),
    cuts: fc.array(fc.nat(700), { maxLength: 30, size: 'max' }),
    lineEnd: fc.constantFrom('\n', '\r\n'),
    leftOpen: fc.boolean(),
    stopAt: fc.option(fc.nat(30), { freq: 2 }),
  });
  await fc.assert(fc.asyncProperty(plays, play), { seed: 20270105, numRuns: 80, endOnFailure: true });
  // Connections whose answers ended cleanly wait a few seconds for another call.
  await expect.poll(() => sockets.size).toBe(0);
});
