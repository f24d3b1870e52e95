import { TITLE_MAX } from '../../../contract/limits';

const graphemes = new Intl.Segmenter();

/** The longest start of `text` that has at most `max` UTF-16 units and ends between whole characters. */
export function cutWhole(text: string, max: number): string {
  return text.slice(0, graphemes.segment(text).containing(max)?.index);
}

export function titleOf(question: string): string {
  const line = question.replace(/\s+/g, ' ');
  // One character can outgrow a title by its combining marks alone.
  return cutWhole(line, TITLE_MAX).trimEnd() || String.fromCodePoint(line.codePointAt(0) ?? 0x20);
}
