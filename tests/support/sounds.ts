import { wav } from './sample-files';

const RATE = 16_000;
const HEADER_BYTES = 44;

function sound(seconds, valueAt) {
  const bytes = wav(seconds, RATE);
  for (let at = 0; at < seconds * RATE; at++) bytes.writeInt16LE(Math.round(valueAt(at)), HEADER_BYTES + 2 * at);
  return bytes;
}

/** At about -55 dBFS, and the same on every run. */
const hiss = (at) => 100 * ((Math.sin(at * 12.9898) * 43_758.5453) % 1);

/** A buzz with a wavering pitch, which a browser's noise suppression takes for a voice. */
function vowel(at) {
  const phase = (2 * Math.PI * 140 * at) / RATE + 12 * Math.sin(at / 900);
  return [1, 2, 3, 4, 5].reduce((sum, overtone) => sum + Math.sin(overtone * phase) / overtone, 0);
}

export const quietRoom = (seconds, offset = 0) => sound(seconds, (at) => offset + hiss(at));

/** Two seconds of a quiet room, with one soft sound in the middle, at about -35 dBFS. */
export const shortWord = (seconds) =>
  sound(2, (at) => hiss(at) + (at >= RATE && at < RATE * (1 + seconds) ? 700 * vowel(at) : 0));

/** Three syllables a second. */
export const talking = (seconds) =>
  sound(seconds, (at) => hiss(at) + 6000 * vowel(at) * Math.abs(Math.sin((3 * Math.PI * at) / RATE)));
