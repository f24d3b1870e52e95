import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { usePreloadedTypesetter } from '@/components/markdown/typesetter';
import { BackgroundWork } from '@/contexts/background-work';
import { PurchasesProvider } from '@/contexts/credits/purchases';
import { ScopeProvider } from '@/contexts/session/scope';
import { useCurrentScope } from '@/contexts/session/session';

export default function UserLayout(): ReactElement | null {
  const scope = useCurrentScope();
  usePreloadedTypesetter();
  return (
    scope && (
      <ScopeProvider scope={scope}>
        <BackgroundWork />
        <PurchasesProvider>
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
          </Stack>
        </PurchasesProvider>
      </ScopeProvider>
    )
  );
}
