import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pointsOf } from '@/services/contract/resume.values';
import { Button } from '../ui/button';

interface Props {
  /** What "Improve with AI" would rewrite. Without `onImprove` there is no such button. */
  text?: string;
  onImprove?(): void;
  onDone(): void;
}

export function FormFooter({ text = '', onImprove, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      {onImprove && (
        <Button
          look="tinted"
          icon="sparkles"
          label={t('resume.improve')}
          disabled={pointsOf(text).length === 0}
          onPress={onImprove}
          className="max-w-full grow"
        />
      )}
      <Button label={t('resume.done')} onPress={onDone} className="grow" />
    </View>
  );
}
