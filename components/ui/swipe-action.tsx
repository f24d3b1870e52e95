import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';

export interface SwipeProps {
  /** A swipe is a shortcut: the row must offer another way. */
  onDelete(): void;
  children: ReactNode;
}

/** What a swiped row uncovers. */
export function SwipeAction({ className }: { className: string }): ReactElement {
  return (
    <View className={`flex-row items-center bg-alarm px-6 ${className}`}>
      <Icon name="remove" colour="white" />
    </View>
  );
}
