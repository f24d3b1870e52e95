import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touch } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useAmount } from './amount';

export function BalanceChip({ balance, onPress }: { balance: number | undefined; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Touch label={t('credits.balance', { amount: useAmount()(balance) })} onPress={onPress} className="justify-center">
      <View className="flex-row items-center gap-1.5 rounded-full bg-wash px-3 py-1.5">
        <Icon name="credits" size={17} />
        <Text size="detail" strong tone="tint" maxFontSizeMultiplier={1.4}>
          {balance ?? '…'}
        </Text>
      </View>
    </Touch>
  );
}
