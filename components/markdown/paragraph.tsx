import type { ComponentProps, ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Flow } from '../ui/flow';
import { Sideways } from '../ui/sideways';
import { Text } from '../ui/text';
import { CONTENT_WIDTH, TYPE } from '../ui/tokens';
import type { Span } from './blocks';
import { FormulaView } from './formula';
import { drawSpan } from './spans';
import type { Drawing } from './typeset';
import { useTypesetter } from './typesetter';

/** The maths font has smaller letters than the system's. */
const MATHS_SCALE = 1.1;
/** In ems. A formula that reaches further would touch the next line. */
const INLINE = { height: 1.55, depth: 0.5 };
/** The gutters, and the indent of a nested list. */
const MARGINS = 90;
const CLOSING_PUNCTUATION = /^[.,;:!?،؛؟。，]*\s*/;

interface Props extends Pick<ComponentProps<typeof Text>, 'size' | 'strong' | 'align' | 'level'> {
  spans: Span[];
  /** The width of a table's cell, in ems. */
  room?: number;
}

type Line = { spans: Span[] } | { alone: Span; punctuation: string };

/** Cuts the text at each formula that stands alone. The full stop after it goes with it. */
function linesOf(spans: Span[], standsAlone: (span: Span) => boolean): Line[] {
  const lines: Line[] = [];
  for (const span of spans) {
    const line = lines.at(-1);
    if (standsAlone(span)) {
      if (line && 'spans' in line && line.spans.at(-1)?.text === '\n') line.spans.pop();
      lines.push({ alone: span, punctuation: '' });
    } else if (line && 'spans' in line) {
      line.spans.push(span);
    } else {
      const taken = (line && !span.code && CLOSING_PUNCTUATION.exec(span.text)?.[0]) || '';
      if (line) line.punctuation += taken.trim();
      if (span.image || taken !== span.text) lines.push({ spans: [{ ...span, text: span.text.slice(taken.length) }] });
    }
  }
  return lines;
}

function WithFormulas({ spans, room, ...text }: Props): ReactElement[] {
  const typeset = useTypesetter();
  const { width, fontScale } = useWindowDimensions();
  const em = TYPE[text.size ?? 'body'][0] * MATHS_SCALE;
  const widest = room ? room / MATHS_SCALE : (Math.min(width, CONTENT_WIDTH) - MARGINS) / (em * fontScale);
  const drawingOf = ({ formula }: Span): Drawing | undefined => formula && typeset(formula);

  function standsAlone(span: Span): boolean {
    const drawing = drawingOf(span);
    const tooLarge =
      drawing && (drawing.width > widest || drawing.height > INLINE.height || drawing.depth > INLINE.depth);
    return Boolean(span.formula?.display || tooLarge);
  }

  function drawFormula(span: Span, key: number, inline: boolean): ReactElement | undefined {
    const drawing = drawingOf(span);
    return drawing && <FormulaView key={key} drawing={drawing} tex={span.formula?.tex ?? ''} em={em} inline={inline} />;
  }

  return linesOf(spans, standsAlone).map((line, index) =>
    'spans' in line ? (
      <Text key={index} {...text} className="web:block" aria-label={spokenLabelOf(line.spans)}>
        {line.spans.map((span, key) => drawFormula(span, key, true) ?? drawSpan(span, key))}
      </Text>
    ) : (
      <Flow key={index} direction="ltr">
        <Sideways className={room ? 'py-1' : 'grow justify-center py-2'}>
          <View className="flex-row items-center">
            {drawFormula(line.alone, 0, false) ?? (
              <Text size="detail" mono>
                {line.alone.text}
              </Text>
            )}
            {line.punctuation !== '' && <Text size={text.size}>{line.punctuation}</Text>}
          </View>
        </Sideways>
      </Flow>
    ),
  );
}

/** A phone's screen reader takes a text as one element, and would pass over the drawings in it. */
function spokenLabelOf(spans: Span[]): string | undefined {
  if (Platform.OS === 'web' || !spans.some(({ formula }) => formula)) return undefined;
  return spans.map(({ formula, text }) => formula?.tex ?? text).join('');
}

/** The text of a paragraph, heading or cell. */
export function drawParagraph({ spans, room, ...text }: Props): ReactElement {
  if (spans.some(({ formula }) => formula)) return <WithFormulas spans={spans} room={room} {...text} />;
  return (
    <Text {...text} className="web:block">
      {spans.map(drawSpan)}
    </Text>
  );
}
