import type { Token } from 'markdown-it';
import { runsOf } from './code-runs';
import { type Rope, withTail } from './rope';

export interface Span {
  text: string;
  bold?: boolean;
  italic?: boolean;
  struck?: boolean;
  code?: boolean;
  href?: string;
  /** The link is to an image, which is never loaded. */
  image?: boolean;
}

export type Alignment = 'left' | 'center' | 'right' | undefined;

/** A list is just its items in a row, so that each can settle by itself. */
export type Block =
  | { kind: 'text'; spans: Span[]; heading?: number }
  | { kind: 'item'; markup: string; number: number | undefined; blocks: Block[] }
  | { kind: 'quote'; blocks: Block[] }
  | { kind: 'code'; language: string; runs: Rope<string> }
  | { kind: 'formula'; text: string }
  | { kind: 'table'; rows: Span[][][]; alignments: Alignment[] }
  | { kind: 'rule' };

export interface Located {
  block: Block;
  token: Token;
}

interface Node {
  token: Token;
  children: Node[];
}

const MARKS: Record<string, Partial<Span> | undefined> = {
  strong: { bold: true },
  em: { italic: true },
  s: { struck: true },
};

function treeOf(tokens: Token[]): Node[] {
  const open: Node[][] = [[]];
  for (const token of tokens) {
    if (token.nesting < 0) {
      open.pop();
      continue;
    }
    const node = { token, children: [] };
    open.at(-1)?.push(node);
    if (token.nesting > 0) open.push(node.children);
  }
  return open[0] ?? [];
}

/** Flat, so that no depth of emphasis can overflow a stack. */
function spansOf({ children: [inline] }: Node): Span[] {
  const spans: Span[] = [];
  const marks: Partial<Span>[] = [];
  for (const token of inline?.token.children ?? []) {
    const { type, tag, nesting, content } = token;
    const outer = marks.at(-1);
    if (nesting > 0) marks.push({ ...outer, ...(MARKS[tag] ?? { href: String(token.attrGet('href')) }) });
    else if (nesting < 0) marks.pop();
    else if (type === 'image') spans.push({ href: String(token.attrGet('src')), ...outer, text: content, image: true });
    else if (type === 'code_inline') spans.push({ ...outer, text: content, code: true });
    else if (tag === 'br') spans.push({ text: '\n' });
    else if (content) spans.push({ ...outer, text: content });
  }
  return spans;
}

function tableOf({ children }: Node): Block {
  const rows = children.flatMap((section) => section.children);
  const alignmentOf = ({ token }: Node): Alignment => String(token.attrGet('style')).split(':')[1] as Alignment;
  return {
    kind: 'table',
    rows: rows.map((row) => row.children.map(spansOf)),
    alignments: rows[0]?.children.map(alignmentOf) ?? [],
  };
}

function blockOf(node: Node, previous: Block | undefined): Block {
  const { type, tag, info, markup, content } = node.token;
  const inner = (): Block[] => locate(node.children).map(({ block }) => block);
  switch (type) {
    case 'list_item_open': {
      const before = previous?.kind === 'item' && previous.markup === markup ? previous.number : undefined;
      return {
        kind: 'item',
        markup,
        number: info ? (before === undefined ? Number(info) : before + 1) : undefined,
        blocks: inner(),
      };
    }
    case 'blockquote_open':
      return { kind: 'quote', blocks: inner() };
    case 'fence':
    case 'code_block': {
      const runs = runsOf(content).map((lines) => lines.join('\n'));
      return { kind: 'code', language: info.trim().split(/\s/)[0] ?? '', runs: withTail([], 0, runs) };
    }
    case 'formula':
      return { kind: 'formula', text: content };
    case 'table_open':
      return tableOf(node);
    case 'hr':
      return { kind: 'rule' };
    default:
      return {
        kind: 'text',
        spans: spansOf(node),
        heading: type === 'heading_open' ? Number(tag.slice(1)) : undefined,
      };
  }
}

function locate(nodes: Node[], before?: Block): Located[] {
  let previous = before;
  return nodes
    .flatMap((node) => (node.token.type.endsWith('_list_open') ? node.children : [node]))
    .map((node) => ({ block: (previous = blockOf(node, previous)), token: node.token }));
}

/** The top-level blocks. `before` is the block that precedes the tokens, from which a list counts on. */
export function blocksOf(tokens: Token[], before: Block | undefined): Located[] {
  return locate(treeOf(tokens), before);
}
