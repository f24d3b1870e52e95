import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ANSWERS, type StatementId } from '@/services/contract/personality.values';
import { Touch } from '../ui/button';
import { Group } from '../ui/group';
import { Text } from '../ui/text';

/** The stronger the answer, the larger its ring. */
const RINGS = { 1: 'h-8 w-8', 2: 'h-6.5 w-6.5', 3: 'h-5 w-5', 4: 'h-6.5 w-6.5', 5: 'h-8 w-8' };
const AGREEING_FIRST = [...ANSWERS].reverse();

interface Props {
  id: StatementId;
  chosen: number | undefined;
  disabled: boolean;
  onAnswer(value: number): void;
}

export function Statement({ id, chosen, disabled, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const text = t(`statement.${id}`);
  return (
    <>
      {/* It takes the spare height, so the answers stay under the thumb however long the statement is. */}
      <View aria-live="polite" className="min-h-32 grow justify-center px-2 py-4">
        <Text level={2} size="heading" strong align="center">
          {text}
        </Text>
      </View>
      <View role="radiogroup" aria-label={text}>
        <Group>
          {AGREEING_FIRST.map((value) => (
            <Touch
              key={value}
              role="radio"
              aria-checked={value === chosen}
              label={t(`test.answer.${value}`)}
              disabled={disabled}
              onPress={() => onAnswer(value)}
              className={`flex-row items-center gap-3 px-4 py-2.5 ${value === chosen ? 'bg-wash' : ''}`}
            >
              <View className="h-8 w-8 items-center justify-center">
                <View
                  className={`rounded-full border-2 border-tint ${RINGS[value]} ${value === chosen ? 'bg-tint' : 'bg-transparent'}`}
                />
              </View>
              <Text className="flex-1">{t(`test.answer.${value}`)}</Text>
            </Touch>
          ))}
        </Group>
      </View>
    </>
  );
}
