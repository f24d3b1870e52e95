import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touch } from '../ui/button';
import { linkProps } from '../ui/link';
import { Text } from '../ui/text';

export function PrivacyLink({ url }: { url: string | null }): ReactElement | null {
  const { t } = useTranslation();
  return url ? (
    <Touch label={t('common.privacy')} className="justify-center self-center" {...linkProps(url)}>
      <Text size="footnote" tone="tint" className="underline">
        {t('common.privacy')}
      </Text>
    </Touch>
  ) : null;
}
