import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { useKeyboardOpen } from './keyboard';
import { Text } from './text';

export const COLUMN = 'w-full max-w-content self-center';
export const BACKGROUNDS = { ground: 'bg-ground', page: 'bg-page' };
export type Background = keyof typeof BACKGROUNDS;

interface Props {
  title: string;
  /** A pushed screen has it, and a small title. A tab has a large one. */
  onBack?(): void;
  action?: ReactNode;
  /** `page` is the plain ground of a chat. */
  background?: Background;
  children: ReactNode;
}

/** Clear of the home bar, unless the keyboard covers that. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardOpen() ? 0 : bottom;
}

export function Screen({ title, onBack, action, background = 'ground', children }: Props): ReactElement {
  const { t } = useTranslation();
  const bottom = useBottomInset();
  return (
    <View className={`flex-1 ${BACKGROUNDS[background]}`} style={{ paddingBottom: onBack ? bottom : 0 }}>
      {onBack ? (
        <View className={`${COLUMN} flex-row items-center gap-2 px-2 py-1`}>
          <View className="min-w-20 flex-row">
            <IconButton icon="back" label={t('common.back')} onPress={onBack} />
          </View>
          <Text level={1} strong typed align="center" numberOfLines={1} className="flex-1">
            {title}
          </Text>
          <View className="min-w-20 flex-row justify-end">{action}</View>
        </View>
      ) : (
        <View className={`${COLUMN} flex-row items-center gap-2 px-4 pb-2 pt-3`}>
          <Text level={1} size="title" numberOfLines={1} maxFontSizeMultiplier={1.4} className="min-h-11 flex-1 pt-0.5">
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}

export function Scrolling({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName={`${COLUMN} grow px-4 pb-6 pt-1`}>
      {children}
    </ScrollView>
  );
}
