import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Message } from '@/services/contract/chat';
import { Touch } from '../ui/button';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface Props {
  message: Pick<Message, 'turnId' | 'versions'>;
  enabled: boolean;
  onStep(turnId: string): void;
}

/** Draws nothing for a turn that has no other version. */
export function VersionStepper({ message: { turnId, versions }, enabled, onStep }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!versions) return null;
  const index = versions.indexOf(turnId);

  function arrow(icon: 'back' | 'forward', label: string, target: string | undefined): ReactElement {
    const canStep = enabled && target !== undefined;
    return (
      <Touch
        label={label}
        disabled={!canStep}
        onPress={() => target && onStep(target)}
        className="items-center justify-center"
      >
        <Icon name={icon} size={20} colour={canStep ? 'tint' : 'line'} />
      </Touch>
    );
  }

  return (
    <View className="-my-1 -me-2 flex-row items-center self-end">
      {arrow('back', t('chat.previousVersion'), versions[index - 1])}
      <Text size="footnote" tone="muted">
        {t('chat.version', { number: index + 1, total: versions.length })}
      </Text>
      {arrow('forward', t('chat.nextVersion'), versions[index + 1])}
    </View>
  );
}
