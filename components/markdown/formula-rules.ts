import type { MarkdownIt, StateBlock, StateInline } from 'markdown-it';

export interface Formula {
  /** Without the marks around it. */
  tex: string;
  /** It asks for a line of its own. */
  display: boolean;
}

/** Finds what may be a formula. `formulaIn` decides. */
export const MAYBE_FORMULA = [
  /\\\((?:(?!\\\()[^]){1,4000}?\\\)/,
  /\\\[[^]{1,4000}?\\\]/,
  /\\begin\{(?:equation|align|gather)\*?\}[^]{1,4000}?\\end\{(?:equation|align|gather)\*?\}/,
  /\\begin\{(?:aligned|cases|[pbv]?matrix)\}[^]{1,4000}?\\end\{(?:aligned|cases|[pbv]?matrix)\}/,
  /(?<!\$)\$\$(?!\$)[^`]{1,4000}?(?<!\$)\$\$(?!\$)/,
  // A dollar sign that touches a word or number on its outer side belongs to a price or a variable. `$n$th` is the exception.
  /(?<![A-Za-z\d$])\$(?:\\.|[^\\$`\n]){1,1000}\$(?![\d${]|(?!th\b|s\b)[A-Za-z])/,
]
  .map(({ source }) => source)
  .join('|');
const FORMULA_HERE = new RegExp(MAYBE_FORMULA, 'y');

export const LATEX_SIGN = /\\[A-Za-z,;]|[\^_={}<>]/;
/** Three Latin letters, or any letter of a script that maths does not use. */
const WORD = /[A-Za-z]{3}|[\u0400-\u1FFF\u2E80-\uD7A3]/;

/** Whether what stands between two single dollar signs is only the way from one price to the next. */
function liesBetweenPrices(body: string): boolean {
  const [spaceBefore, spaceAfter] = [/^\s/.test(body), /\s$/.test(body)];
  if (spaceBefore !== spaceAfter || body.includes('**')) return true;
  if (spaceBefore) return !/\\[A-Za-z]|[A-Za-z)] ?[\^_=<>]/.test(body);
  if (LATEX_SIGN.test(body)) return false;
  if (/^[.,;:)/]|[,;:(/*-]$/.test(body)) return true;
  return /^\d/.test(body) ? /[A-Za-z]{2,}\s|\|/.test(body) || WORD.test(body) : /\s/.test(body) && WORD.test(body);
}

export function formulaIn(source: string): Formula | undefined {
  if (source.startsWith('\\begin')) return { tex: source, display: true };
  if (/^\$[^$]/.test(source)) {
    const body = source.slice(1, -1);
    return liesBetweenPrices(body) ? undefined : { tex: body.trim(), display: false };
  }
  const body = source.slice(2, -2);
  const tex = body.trim();
  if (source.startsWith('\\(')) return { tex, display: false };
  // `\[Your name\]` and `\[1\]` are escaped brackets, and `$$ or $$` are price ratings.
  const isProse = !LATEX_SIGN.test(body) && /^\d+$|^\W*$|^ +\| |^ (or|to) $|^[^+\n]*$(?<=[A-Za-z]{3}.*)/.test(body);
  return isProse ? undefined : { tex, display: true };
}

function inlineFormula(state: StateInline, silent: boolean): boolean {
  const character = state.src[state.pos];
  if (character !== '\\' && character !== '$') return false;
  FORMULA_HERE.lastIndex = state.pos;
  const source = FORMULA_HERE.exec(state.src)?.[0];
  const formula = source && state.pos + source.length <= state.posMax ? formulaIn(source) : undefined;
  if (source && formula) {
    if (!silent) Object.assign(state.push('formula', '', 0), { content: source, meta: { formula } });
    state.pos += source.length;
    return true;
  }
  // One that is never closed keeps its backslash.
  if (source || !/^\\[([]/.test(state.src.slice(state.pos, state.pos + 2))) return false;
  if (!silent) state.pending += '\\';
  state.pos++;
  return true;
}

/** The mark that ends the formula which this line leaves open. */
function closerAwaitedBy(line: string): string | undefined {
  if (/^\\\[|(?<!\\)\\\[$/.test(line)) return line.includes('\\]') ? undefined : '\\]';
  if (line.startsWith('$$'))
    return !line.includes('$', 2) && (line === '$$' || LATEX_SIGN.test(line)) ? '$$' : undefined;
  const environment = /^\\begin(\{[a-zA-Z]+\*?\})/.exec(line)?.[1];
  return environment && !line.includes(`\\end${environment}`) ? `\\end${environment}` : undefined;
}

/** Keeps a formula's lines, which may look like list items or underlines, in one paragraph. A blank line ends it at the latest. */
function formulaLines(state: StateBlock, start: number, end: number, silent: boolean): boolean {
  const lineAt = (line: number): string => state.src.slice(state.bMarks[line], state.eMarks[line]).trim();
  const closer = closerAwaitedBy(lineAt(start));
  if (!closer || (state.sCount[start] ?? 0) - state.blkIndent >= 4) return false;
  if (silent) return true;
  let next = start + 1;
  while (next < end && !state.isEmpty(next) && (state.sCount[next] ?? 0) >= state.blkIndent) {
    if (lineAt(next++).includes(closer)) break;
  }
  state.push('paragraph_open', 'p', 1).map = [start, next];
  const content = state.getLines(start, next, state.blkIndent, false).trim();
  Object.assign(state.push('inline', '', 0), { content, children: [] });
  state.push('paragraph_close', 'p', -1);
  state.line = next;
  return true;
}

export function formulas(markdown: MarkdownIt): void {
  markdown.inline.ruler.before('escape', 'formula', inlineFormula);
  markdown.block.ruler.before('lheading', 'formula_lines', formulaLines, { alt: ['paragraph'] });
}
