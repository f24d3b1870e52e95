import MarkdownIt, { type StateBlock, type StateCore, type StateInline } from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';

const FORMULAS = [
  /\\\([^]{0,1000}?\\\)/,
  /\\\[[^]{0,1000}?\\\]/,
  /\$\$[^`]{1,1000}?\$\$/,
  // Not two prices: no space inside either dollar sign, and no digit after the second.
  /\$[^\s$*`](?:[^$`\n]{0,200}[^\s$*`])?\$(?!\d)/,
  // One that is not closed yet keeps its backslash.
  /\\[([]/,
];
const FORMULA = new RegExp(FORMULAS.map(({ source }) => source).join('|'), 'y');
/** The stars of `2*3*4` and `x**2`, which would otherwise be read as emphasis and dropped. */
const OPERATOR = /(?<=[A-Za-z\d)²³])\*\*?(?=[A-Za-z\d(])/y;
const DISPLAY_CLOSERS: Record<string, string | undefined> = { '\\[': '\\]', $$: '$$' };

function verbatim(state: StateInline, silent: boolean): boolean {
  const character = state.src[state.pos];
  const pattern = character === '*' ? OPERATOR : character === '\\' || character === '$' ? FORMULA : undefined;
  if (!pattern) return false;
  pattern.lastIndex = state.pos;
  const text = pattern.exec(state.src)?.[0];
  if (!text || state.pos + text.length > state.posMax || (pattern === OPERATOR && closesEmphasis(state))) return false;
  if (!silent) state.pending += text;
  state.pos += text.length;
  return true;
}

/** As in `**un**fair`. */
function closesEmphasis({ delimiters }: StateInline): boolean {
  const last = delimiters.at(-1);
  return last?.marker === 0x2a && last.open;
}

/** A formula on lines of its own, which may look like list items or underlines. It ends at a blank line at the latest. */
function displayFormula(state: StateBlock, start: number, end: number, silent: boolean): boolean {
  const lineAt = (line: number): string => state.src.slice(state.bMarks[line], state.eMarks[line]).trim();
  const closer = DISPLAY_CLOSERS[lineAt(start)];
  if (typeof closer !== 'string') return false;
  if (silent) return true;
  let next = start + 1;
  while (next < end && !state.isEmpty(next) && (state.sCount[next] ?? 0) >= state.blkIndent) {
    if (lineAt(next++).endsWith(closer)) break;
  }
  const token = state.push('formula', '', 0);
  token.content = state.getLines(start, next, state.blkIndent, false);
  token.map = [start, next];
  state.line = next;
  return true;
}

/** Closes bold or code that the stream has opened, so that its marks never flash. */
function closeOpenMarks({ tokens, env }: StateCore): void {
  const last = env.streaming ? tokens.findLast(({ nesting }) => nesting >= 0) : undefined;
  if (last?.type !== 'inline') return;
  const isOpen = (text: string, mark: RegExp): boolean => (text.match(mark)?.length ?? 0) % 2 === 1;
  let text = last.content.replace(/(?<=\s)[*`]+$/, '').trimEnd();
  if (isOpen(text, /`/g)) text += '`';
  else if (/(^|\s)\*\*[^\s*][^*`]*\*?$/.test(text)) text = `${text.replace(/\*$/, '')}**`;
  last.content = text;
}

/** Raw HTML stays text, punctuation stays as written, and only web and mail addresses become links. */
export const markdown = new MarkdownIt({ linkify: true }).use(cjkFriendly);
markdown.validateLink = (url): boolean => /^(https?:\/\/|mailto:)/i.test(url);
// Otherwise main.py would be a link.
markdown.linkify.set({ fuzzyLink: false });
// A definition would change blocks that are already drawn. Left as text, it still shows its address.
markdown.disable('reference');
markdown.inline.ruler.before('escape', 'verbatim', verbatim);
markdown.block.ruler.before('fence', 'formula', displayFormula, { alt: ['paragraph'] });
markdown.core.ruler.before('inline', 'close_open_marks', closeOpenMarks);
