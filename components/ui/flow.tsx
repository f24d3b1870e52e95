import { createContext, type ReactElement, useContext } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import type { Direction } from '@/services/i18n/direction';

const DirectionContext = createContext<Direction>('ltr');

export function useDirection(): Direction {
  return useContext(DirectionContext);
}

/** Lays its content out in a direction. Unlike I18nManager it needs no restart, and can differ for each message. */
export function Flow({ direction, ...view }: ViewProps & { direction: Direction }): ReactElement {
  return (
    <DirectionContext value={direction}>
      <View {...view} {...(Platform.OS === 'web' ? { dir: direction } : { style: [view.style, { direction }] })} />
    </DirectionContext>
  );
}
