import type { ReactElement } from 'react';
import { View } from 'react-native';

interface Props {
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-1.5 flex-row overflow-hidden rounded-full bg-fill"
    >
      <View className="rounded-full bg-tint" style={{ width: `${(100 * value) / max}%` }} />
    </View>
  );
}
