import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { Animated, PanResponder, Platform, View } from 'react-native';
import { useDirection } from './flow';
import { Icon } from './icon';

const BEGINS_AT = 12;
const DELETES_AT = 120;
const useNativeDriver = Platform.OS !== 'web';

interface Props {
  /** A swipe is a shortcut: the row must offer another way. */
  onDelete(): void;
  children: ReactNode;
}

/** On React Native's own responder: with the gesture library, the Android bundle would be over its size limit. */
export function SwipeRow({ onDelete, children }: Props): ReactElement {
  const towardStart = useDirection() === 'rtl' ? 1 : -1;
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const latest = useRef(onDelete);
  useEffect(() => void (latest.current = onDelete));

  const { panHandlers } = useMemo(() => {
    const slideBack = (): void =>
      Animated.timing(shift, { toValue: 0, duration: 160, useNativeDriver }).start(({ finished }) =>
        setSwiping(!finished),
      );
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx * towardStart > Math.max(BEGINS_AT, 2 * Math.abs(dy)),
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => shift.setValue(towardStart * Math.max(0, dx * towardStart)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: slideBack,
      onPanResponderRelease(_, { dx }) {
        if (dx * towardStart > DELETES_AT) latest.current();
        slideBack();
      },
    });
  }, [shift, towardStart]);

  return (
    <View {...panHandlers} className="web:touch-pan-y web:select-none">
      {swiping && (
        <View className="absolute inset-0 items-end justify-center bg-alarm px-6">
          <Icon name="remove" colour="white" />
        </View>
      )}
      <Animated.View style={{ transform: [{ translateX: shift }] }}>
        {/* A browser follows a mouse swipe with a click on whatever is under it. */}
        <View pointerEvents={swiping ? 'none' : 'auto'} className="bg-surface">
          {children}
        </View>
      </Animated.View>
    </View>
  );
}
