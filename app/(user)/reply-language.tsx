import type { ReactElement } from 'react';
import { ReplyLanguageView } from '@/components/settings/reply-language-view';
import { useAccount, useChooseReplyLanguage } from '@/contexts/account';
import { go } from '@/contexts/navigation';

export default function ReplyLanguage(): ReactElement {
  return (
    <ReplyLanguageView
      chosen={useAccount().value?.replyLanguage}
      onChoose={useChooseReplyLanguage(go.back)}
      onBack={go.back}
    />
  );
}
