import { type ReactElement, type UIEvent, useRef } from 'react';
import { View } from 'react-native';
import { SwipeAction, type SwipeProps } from './swipe-action';

const TRACK = {
  display: 'flex',
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
  overscrollBehaviorX: 'contain',
} as const;
const PAGE = {
  display: 'grid',
  gridTemplateColumns: '100%',
  flex: '0 0 100%',
  minWidth: 0,
  scrollSnapAlign: 'start',
} as const;

/** Scroll snapping gives the same gesture, and keeps two large animation libraries out of the first load. */
export function SwipeRow({ onDelete, children }: SwipeProps): ReactElement {
  const deleted = useRef(false);
  function onScroll({ currentTarget: track }: UIEvent): void {
    const away = Math.abs(track.scrollLeft) > 0.9 * track.clientWidth;
    if (away && !deleted.current) onDelete();
    deleted.current = away;
  }
  return (
    <div style={TRACK} onScroll={onScroll}>
      <div style={PAGE}>
        <View>{children}</View>
      </div>
      <div style={PAGE}>
        <SwipeAction className="justify-start" />
      </div>
    </div>
  );
}
