import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePalette } from './palette';
import type { Colour } from './tokens';

export function Spinner({ colour = 'muted', label }: { colour?: Colour; label?: string }): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={label ?? t('common.loading')} color={usePalette()[colour]} />;
}
