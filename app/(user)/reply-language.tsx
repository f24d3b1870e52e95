import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReplyLanguageView } from '@/components/settings/language-list-view';
import { useChooseReplyLanguage } from '@/contexts/account';
import { useAccount } from '@/contexts/credits/balance';
import { go } from '@/contexts/navigation';

export default function ReplyLanguage(): ReactElement {
  const { t } = useTranslation();
  return (
    <ReplyLanguageView
      title={t('settings.replyLanguage')}
      autoHint={t('settings.autoHint')}
      chosen={useAccount().value?.replyLanguage}
      onChoose={useChooseReplyLanguage(go.back)}
      onBack={go.back}
    />
  );
}
