import type { ReactElement } from 'react';
import { SettingsView } from '@/components/settings/settings-view';
import { useLeaving } from '@/contexts/account';
import { useConsent } from '@/contexts/consent';
import { useAccount } from '@/contexts/credits/balance';
import { useLanguageChoice } from '@/contexts/language';
import { go } from '@/contexts/navigation';
import { useServerConfig } from '@/contexts/server-config';
import { copyText } from '@/contexts/toasts';
import { useVoiceReplies } from '@/contexts/voice/speaking';

export default function Settings(): ReactElement {
  return (
    <SettingsView
      account={useAccount()}
      language={useLanguageChoice()}
      config={useServerConfig().value}
      consent={useConsent()}
      voiceReplies={useVoiceReplies()}
      leaving={useLeaving()}
      onLanguage={() => go.to('/app-language')}
      onReplyLanguage={() => go.to('/reply-language')}
      onCredits={go.credits}
      onAcknowledgements={() => go.to('/acknowledgements')}
      onCopy={copyText}
    />
  );
}
