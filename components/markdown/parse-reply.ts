import { type Block, blocksOf, type Located, rowsOf } from './blocks';
import { runsOf } from './code-runs';
import { markdown } from './dialect';
import { itemAt, type Rope, withTail } from './rope';

/** The start of a reply that no later text can change. */
interface Settled {
  /** Where it ends in the text. */
  offset: number;
  blockCount: number;
  lastBlock?: Block;
  /** Set when it ends inside a code block or a table, which is then resumed behind its opening lines. */
  inside?: { opener: string; block: Block; partCount: number };
}

export interface ParsedReply {
  text: string;
  blocks: Rope<Block>;
  settled: Settled;
}

const NOTHING: ParsedReply = { text: '', blocks: [], settled: { offset: 0, blockCount: 0 } };

/** A last line of marks alone is a fence, bullet or table rule that has not fully arrived. */
const HALF_MARKS = /^[-*_#>`~=|:+ \t]+$/;

/** The header, and the rule under it. */
const TABLE_HEAD_LINES = 2;

function lineStartsOf(source: string): number[] {
  return [0, ...Array.from(source.matchAll(/\r\n?|\n/g), ({ index, 0: end }) => index + end.length)];
}

const lineOf = ({ token }: Located): number => token.map?.[0] ?? 0;

/** Puts the first `count` runs or rows of `earlier` in front of those that were just parsed. */
function resume(block: Block | undefined, earlier: Block, count: number): void {
  if (block?.kind === 'code' && earlier.kind === 'code') block.runs = withTail(earlier.runs, count, block.runs.flat(2));
  if (block?.kind === 'table' && earlier.kind === 'table') {
    const [, ...body] = block.rows.flat(2).map(({ cells }) => cells);
    block.rows = withTail(earlier.rows, count, rowsOf(body, itemAt(earlier.rows, count - 1)));
  }
}

/** The text from the settled part on, as a document of its own. */
class Tail {
  readonly located: Located[];
  private readonly source: string;
  private readonly starts: number[];

  constructor(
    text: string,
    streaming: boolean,
    private readonly settled: Settled,
  ) {
    const { offset, inside, lastBlock } = settled;
    this.source = (inside?.opener ?? '') + text.slice(offset);
    this.starts = lineStartsOf(this.source);
    const lastLine = this.starts.at(-1);
    const shown =
      streaming && HALF_MARKS.test(this.source.slice(lastLine)) ? this.source.slice(0, lastLine) : this.source;
    this.located = blocksOf(markdown.parse(shown, { streaming }), lastBlock);
    if (inside) resume(this.located[0]?.block, inside.block, inside.partCount);
  }

  /** As far as can be settled now. */
  settle(): Settled {
    const index = Math.max(
      0,
      this.located.findLastIndex((located) => this.canRestartAt(located)),
    );
    const open = this.located[index];
    if (!open) return this.settled;
    const blockCount = this.settled.blockCount + index;
    const upToOpen =
      index === 0
        ? this.settled
        : { offset: this.offsetOf(lineOf(open)), blockCount, lastBlock: this.located[index - 1]?.block };
    if (open.token.type === 'fence') return this.settleCode(open, upToOpen);
    return open.token.type === 'table_open' ? this.settleRows(open, upToOpen) : upToOpen;
  }

  private offsetOf(line: number): number {
    return this.settled.offset + (this.starts[line] ?? 0) - (this.settled.inside?.opener.length ?? 0);
  }

  private lineText(line: number): string {
    return this.source.slice(this.starts[line], this.starts[line + 1]);
  }

  private isComplete(line: number): boolean {
    return line < this.starts.length - 1;
  }

  private canRestartAt(located: Located): boolean {
    const line = lineOf(located);
    // After a blank line, anything at the margin but a list item is sure to be a block of its own.
    if (line > 0 && /^[ \t]*[\r\n]/.test(this.lineText(line - 1)) && /^(?![-*+]\s|\d)\S./.test(this.lineText(line)))
      return true;
    // A pipe makes a line depend on the next: together they may open a table, and would at the top of a document.
    if (!this.lineText(line).includes('|')) return this.isComplete(line);
    return (
      this.isComplete(line + 1) &&
      (located.block.kind === 'table' || !/^[-:|\s]*-[-:|\s]*$/.test(this.lineText(line + 1)))
    );
  }

  /** Each with a plain line end, since a CR could join a first character of the rest into one CRLF. */
  private openerOf(open: Located, lineCount: number): string {
    return Array.from({ length: lineCount }, (_, line) => `${this.lineText(lineOf(open) + line).trimEnd()}\n`).join('');
  }

  /** Settles all but the last run of a fenced block. */
  private settleCode(open: Located, upToOpen: Settled): Settled {
    let line = lineOf(open) + 1;
    let count = 0;
    for (const { length } of runsOf(open.token.content).slice(0, -1)) {
      if (!this.isComplete(line + length)) break;
      line += length;
      count++;
    }
    if (count === 0) return upToOpen;
    const partCount = (upToOpen.inside?.partCount ?? 0) + count;
    const inside = { opener: this.openerOf(open, 1), block: open.block, partCount };
    return { ...upToOpen, offset: this.offsetOf(line), inside };
  }

  /** Settles the rows above the last complete one. Any later line may yet turn out to be no row. */
  private settleRows(open: Located, upToOpen: Settled): Settled {
    const line = Math.min(open.token.map?.[1] ?? 0, this.starts.length - 1) - 1;
    const count = line - (lineOf(open) + TABLE_HEAD_LINES);
    if (count <= 0) return upToOpen;
    const partCount = (upToOpen.inside?.partCount ?? 1) + count;
    const inside = { opener: this.openerOf(open, TABLE_HEAD_LINES), block: open.block, partCount };
    return { ...upToOpen, offset: this.offsetOf(line), inside };
  }
}

/** Parses only what follows the settled part of `earlier`. The result equals a parse of the whole text. */
export function parseReply(text: string, streaming: boolean, earlier = NOTHING): ParsedReply {
  // Comparing a slice is a block compare; startsWith walks the characters.
  const { blocks, settled } = text.slice(0, earlier.text.length) === earlier.text ? earlier : NOTHING;
  const tail = new Tail(text, streaming, settled);
  return {
    text,
    blocks: withTail(
      blocks,
      settled.blockCount,
      tail.located.map(({ block }) => block),
    ),
    settled: tail.settle(),
  };
}
