import type { ReactElement } from 'react';
import { ReplyLanguageView } from '@/components/settings/reply-language-view';
import { useChooseReplyLanguage } from '@/contexts/account';
import { useAccount } from '@/contexts/credits/balance';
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
