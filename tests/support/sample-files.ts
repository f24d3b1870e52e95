import { readFileSync } from 'node:fs';

/** `tone.m4a` and `tone.webm` last two seconds. The WebM has no length in its header, like a browser's recording. */
export const sampleFile = (name) => readFileSync(new URL(`samples/${name}`, import.meta.url));

/** How an iPhone's photo begins. */
export const HEIC = Buffer.concat([Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), Buffer.alloc(200)]);

/** A tone, as 16-bit mono WAV. */
export function wav(seconds, rate = 8000) {
  const samples = Int16Array.from({ length: seconds * rate }, (_, at) => 8000 * Math.sin((at * 2765) / rate));
  const head = Buffer.from('RIFF....WAVEfmt \x10\0\0\0\x01\0\x01\0........\x02\0\x10\0data....', 'latin1');
  head.writeUInt32LE(36 + samples.byteLength, 4);
  head.writeUInt32LE(rate, 24);
  head.writeUInt32LE(rate * 2, 28);
  head.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([head, Buffer.from(samples.buffer)]);
}
