import { TITLE_MAX } from '../../../contract/limits';
import { cutWhole } from '../../core/text/cutting';

export function titleOf(question: string): string {
  const line = question.replace(/\s+/g, ' ');
  // One character can outgrow a title by its combining marks alone.
  return cutWhole(line, TITLE_MAX).trimEnd() || String.fromCodePoint(line.codePointAt(0) ?? 0x20);
}
