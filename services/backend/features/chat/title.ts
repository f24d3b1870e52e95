import { TITLE_MAX } from '../../../contract/limits';
import { cutWhole } from '../../core/text/cutting';

export const onOneLine = (text: string): string => text.replace(/\s+/g, ' ');

/** Empty for a question that is only photos. */
export function titleOf(question: string): string {
  const line = onOneLine(question);
  // One character can outgrow a title by its combining marks alone.
  return cutWhole(line, TITLE_MAX).trimEnd() || (Array.from(line)[0] ?? '');
}
