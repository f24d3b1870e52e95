export type Direction = 'ltr' | 'rtl';

const RTL_LETTERS = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/g;
const LETTERS = /\p{L}/gu;
const SAMPLE = 400;

/** By the share of letters near the start, since Arabic text often opens with a Latin name. Code does not count. */
export function directionOf(text: string): Direction {
  const sample = text.slice(0, SAMPLE).replace(/```[^]*?(```|$)|`[^`]*`|https?:\S+/g, '');
  const rightToLeft = sample.match(RTL_LETTERS)?.length ?? 0;
  return rightToLeft > 0 && rightToLeft > 0.4 * (sample.match(LETTERS)?.length ?? 0) ? 'rtl' : 'ltr';
}

const MARKS = { ltr: '\u200E', rtl: '\u200F' };

/** A phone goes by a text's first letter. Where that misleads it, this invisible one goes in front. */
export function directionMarkFor(text: string): string {
  const direction = directionOf(text);
  return directionOf(/\p{L}/u.exec(text)?.[0] ?? '') === direction ? '' : MARKS[direction];
}
