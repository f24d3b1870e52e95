import type { ReactElement } from 'react';
import { SettingsView } from '@/components/settings/settings-view';
import { useLeaving } from '@/contexts/account';
import { useAccount } from '@/contexts/credits/balance';
import { chooseLanguage, useLanguageChoice } from '@/contexts/language';
import { go } from '@/contexts/navigation';
import { useServerConfig } from '@/contexts/server-config';

export default function Settings(): ReactElement {
  return (
    <SettingsView
      account={useAccount()}
      language={useLanguageChoice()}
      privacyPolicyUrl={useServerConfig().value?.privacyPolicyUrl}
      leaving={useLeaving()}
      onLanguage={chooseLanguage}
      onReplyLanguage={() => go.to('/reply-language')}
      onCredits={go.credits}
    />
  );
}
