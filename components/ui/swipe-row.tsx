import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useDirection } from './flow';
import { SwipeAction, type SwipeProps } from './swipe-action';

const THRESHOLD = 120;
const NO_FLEX = {};

export function SwipeRow({ onDelete, children }: SwipeProps): ReactElement {
  const side = useDirection() === 'rtl' ? 'renderLeftActions' : 'renderRightActions';
  return (
    <GestureHandlerRootView style={NO_FLEX}>
      <Swipeable
        {...{ [side]: () => <SwipeAction className="flex-1 justify-end" /> }}
        leftThreshold={THRESHOLD}
        rightThreshold={THRESHOLD}
        onSwipeableOpen={onDelete}
      >
        <View className="bg-surface">{children}</View>
      </Swipeable>
    </GestureHandlerRootView>
  );
}
