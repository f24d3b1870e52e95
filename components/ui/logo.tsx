import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MARK } from './mark';
import { PALETTES } from './tokens';

export function Logo(): ReactElement {
  return (
    <View aria-hidden className="rounded-large bg-solid">
      <Svg width={88} height={88} viewBox="0 0 100 100">
        <Path d={MARK} fill={PALETTES.light.white} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
