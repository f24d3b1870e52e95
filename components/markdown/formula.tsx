import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { usePalette } from '../ui/palette';
import { scaledWithText } from '../ui/text-scale';
import type { Drawing } from './typeset';

interface Props {
  drawing: Drawing;
  /** What a screen reader says. */
  tex: string;
  /** Points in one em, at the default text size. */
  em: number;
  inline?: boolean;
}

export const FormulaView = memo(function FormulaView({ drawing, tex, em, inline }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [width, height, depth] = [drawing.width, drawing.height, drawing.depth].map((ems) =>
    scaledWithText(ems * em, fontScale),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={tex}
      className="max-w-full web:[direction:ltr]"
      // In a line of text a view stands on the baseline, and the formula's own baseline is higher by its depth.
      style={{ width, height, transform: inline ? [{ translateY: depth as number }] : undefined }}
    >
      <Svg viewBox={drawing.viewBox} width="100%" height="100%" color={usePalette().ink}>
        {drawing.shapes}
      </Svg>
    </View>
  );
});
