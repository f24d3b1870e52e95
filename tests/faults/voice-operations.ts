import { uuid } from '../support/client';
import { wav } from '../support/sample-files';

async function take({ request }, turn) {
  const response = await request('POST', turn.path, { id: turn.id, audioId: turn.audioId });
  if (response.ok) Object.assign(turn, { accepted: true, told: await response.json() });
}

export const VOICE_OPERATIONS = {
  speak: [
    8,
    async (user, { fate, pick }) => {
      const id = uuid();
      const turn = { id, audioId: uuid(), path: pick % 3 ? '/voice' : '/dictations', words: `${fate} ${id}` };
      user.person.voiceTurns.push(turn);
      // The stand-in hears the line after the sound, and so the answer meets its fate.
      await user.request('PUT', `/uploads/${turn.audioId}`, Buffer.concat([wav(1), Buffer.from(`\n${turn.words}`)]));
      await Promise.all([take(user, turn), take(user, turn)]);
    },
  ],
};

export function checkVoiceTurns({ voiceTurns }) {
  return voiceTurns
    .filter(({ told }) => told?.state === 'done')
    .filter(({ told, words, path }) => told.transcript !== words || (path === '/voice' && !told.answer))
    .map(({ id }) => `a paid turn lacks its words: ${id}`);
}
