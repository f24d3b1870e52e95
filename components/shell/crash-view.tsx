import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { Placeholder } from '../ui/placeholder';
import { Screen } from '../ui/screen';

/** Stands in for a screen that threw while it was drawn. The rest of the app carries on. */
export function CrashView({ onRetry, onBack }: { onRetry(): void; onBack(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')} onBack={onBack}>
      <Placeholder icon="alert" title={t('crash.title')} hint={t('crash.hint')}>
        <Button small look="tinted" icon="retry" label={t('common.retry')} onPress={onRetry} />
      </Placeholder>
    </Screen>
  );
}
