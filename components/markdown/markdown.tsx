import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { directionOf } from '@/services/i18n/direction';
import { Flow } from '../ui/flow';
import { Sideways } from '../ui/sideways';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import type { Block } from './blocks';
import { CodeBlock, CopyContext } from './code-block';
import { type ParsedReply, parseReply } from './parse-reply';
import type { Rope } from './rope';
import { RopeView } from './rope-view';
import { drawSpans } from './spans';
import { Table } from './table';

const drawAll = (blocks: Block[]): ReactElement[] =>
  blocks.map((block, index) => <Spaced key={index} item={block} first={index === 0} />);

function draw(block: Block): ReactElement {
  switch (block.kind) {
    case 'text': {
      const { heading, spans } = block;
      if (!heading) return <Text className="web:block">{drawSpans(spans)}</Text>;
      return (
        <Text level={heading + 1} size={heading <= 2 ? 'heading' : 'body'} strong className="web:block">
          {drawSpans(spans)}
        </Text>
      );
    }
    case 'item':
      return (
        <View className="flex-row gap-2">
          <Text tone="muted" align="end" className="min-w-4">
            {block.number === undefined ? '•' : `${block.number}${block.markup}`}
          </Text>
          <View className="flex-1">{drawAll(block.blocks)}</View>
        </View>
      );
    case 'quote':
      return (
        <View className="flex-row gap-3">
          <View className="w-1 rounded-full bg-line" />
          <View className="flex-1">{drawAll(block.blocks)}</View>
        </View>
      );
    case 'code':
      return <CodeBlock language={block.language} runs={block.runs} />;
    case 'formula':
      return (
        <Flow direction="ltr">
          <Sideways>
            <Text size="detail" mono>
              {block.text}
            </Text>
          </Sideways>
        </Flow>
      );
    case 'table':
      return <Table rows={block.rows} alignments={block.alignments} />;
    case 'rule':
      return <View className="my-1 border-t border-line" />;
  }
}

const Spaced = memo(function Spaced({ item, first }: { item: Block; first: boolean }): ReactElement {
  const space = item.kind === 'item' ? 'pt-1.5' : item.kind === 'text' && item.heading ? 'pt-4' : 'pt-3';
  return <Stack className={first ? undefined : space}>{draw(item)}</Stack>;
});

interface Props {
  text: string;
  streaming: boolean;
  /** Must keep its identity between renders. */
  onCopy(code: string): void;
}

export function Blocks({ blocks }: { blocks: Rope<Block> }): ReactElement {
  return <RopeView rope={blocks} Item={Spaced} />;
}

export const Markdown = memo(function Markdown({ text, streaming, onCopy }: Props): ReactElement {
  // Only a cache: any earlier parse, even one of a discarded render, gives the same result.
  const cache = useRef<ParsedReply>(undefined);
  const { blocks } = (cache.current = parseReply(text, streaming, cache.current));
  return (
    <Flow direction={directionOf(text)} as={Stack}>
      <CopyContext value={onCopy}>
        <Blocks blocks={blocks} />
      </CopyContext>
    </Flow>
  );
});
