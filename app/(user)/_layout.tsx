import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { usePreloadedTypesetter } from '@/components/markdown/typesetter';
import { BannedView } from '@/components/settings/banned-view';
import { useLeaving } from '@/contexts/account';
import { BackgroundWork } from '@/contexts/background-work';
import { useAccount } from '@/contexts/credits/balance';
import { PurchasesProvider } from '@/contexts/credits/purchases';
import { useServerConfig } from '@/contexts/server-config';
import { ScopeProvider } from '@/contexts/session/scope';
import { useCurrentScope } from '@/contexts/session/session';
import { copyText } from '@/contexts/toasts';

function SignedIn(): ReactElement {
  const { value: account } = useAccount();
  const contact = useServerConfig().value?.supportContact;
  const leaving = useLeaving();
  if (account?.banned) return <BannedView account={account} contact={contact} leaving={leaving} onCopy={copyText} />;
  return (
    <>
      <BackgroundWork />
      <PurchasesProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
      </PurchasesProvider>
    </>
  );
}

export default function UserLayout(): ReactElement | null {
  const scope = useCurrentScope();
  usePreloadedTypesetter();
  return (
    scope && (
      <ScopeProvider scope={scope}>
        <SignedIn />
      </ScopeProvider>
    )
  );
}
