import { Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Frame } from '@/components/shell/frame';
import { ToastView } from '@/components/shell/toast-view';
import { useOnline } from '@/contexts/connectivity';
import { useLaunch } from '@/contexts/launch';
import { useServerConfig } from '@/contexts/server-config';
import { useCurrentScope } from '@/contexts/session/session';
import { hideToast, useToast } from '@/contexts/toasts';

function Toasts(): ReactElement {
  return <ToastView toast={useToast()} onHide={hideToast} />;
}

function Launched(): ReactElement {
  const signedIn = useCurrentScope() !== null;
  return (
    <Frame
      online={useOnline()}
      standIns={useServerConfig().value?.standIns ?? []}
      onPage={usePathname().startsWith('/chat/')}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={signedIn}>
          <Stack.Screen name="(user)" />
        </Stack.Protected>
        <Stack.Protected guard={!signedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <Toasts />
    </Frame>
  );
}

export default function RootLayout(): ReactElement | null {
  return useLaunch() ? <Launched /> : null;
}
