import type { ReactElement } from 'react';
import { type DimensionValue, Platform, useWindowDimensions, View } from 'react-native';
import { Sideways } from '../ui/sideways';
import { Text } from '../ui/text';
import type { Alignment, Span } from './blocks';
import { drawSpans } from './spans';

const CHARACTER_WIDTH = 8;
const CELL_PADDING = 24;
const WIDEST = 240;

/** CJK characters are twice as wide. */
const widthOf = (cell: Span[] = []): number =>
  cell.reduce((sum, { text }) => sum + text.length + (text.match(/[\u2E80-\uD7A3]/g)?.length ?? 0), 0);

/** React Native has no table layout, so each column gets one width from its longest cell. */
export function Table({ rows, alignments }: { rows: Span[][][]; alignments: Alignment[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const widths = alignments.map((_, column) => {
    const longest = rows.reduce((most, row) => Math.max(most, widthOf(row[column])), 2);
    const points = Math.min(WIDEST, CELL_PADDING + (longest + 1) * CHARACTER_WIDTH);
    // A browser tells its text size only through rem.
    return Platform.OS === 'web' ? (`${points / 16}rem` as DimensionValue) : points * fontScale;
  });
  return (
    <Sideways>
      <View role="table" className="overflow-hidden rounded-small border border-line">
        {rows.map((row, index) => (
          <View key={index} role="row" className={index === 0 ? 'flex-row bg-well' : 'flex-row border-t border-line'}>
            {row.map((cell, column) => (
              <View
                key={column}
                role={index === 0 ? 'columnheader' : 'cell'}
                className="px-3 py-2"
                style={{ width: widths[column] }}
              >
                <Text
                  size="detail"
                  strong={index === 0}
                  align={alignments[column] === 'right' ? 'end' : alignments[column] === 'center' ? 'center' : 'start'}
                >
                  {drawSpans(cell)}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sideways>
  );
}
