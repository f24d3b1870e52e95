import { type ErrorBoundaryProps, Stack, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { CrashView } from '@/components/shell/crash-view';
import { Frame } from '@/components/shell/frame';
import { ToastsView } from '@/components/shell/toast-view';
import { useOnline } from '@/contexts/connectivity';
import { useLaunch } from '@/contexts/launch';
import { go } from '@/contexts/navigation';
import { useServerConfig } from '@/contexts/server-config';
import { useCurrentScope } from '@/contexts/session/session';
import { hideToast, useToasts } from '@/contexts/toasts';

function Crashed({ error, retry }: ErrorBoundaryProps): ReactElement {
  // React keeps the failure of a screen's script for as long as the page is open.
  return <CrashView onRetry={error.name === 'AsyncRequireError' ? () => location.reload() : retry} onBack={go.back} />;
}

/** expo-router puts this boundary around each screen, at any depth. */
export const unstable_settings = { screenErrorBoundary: Crashed };

function Toasts(): ReactElement {
  return <ToastsView toasts={useToasts()} onHide={hideToast} />;
}

function Launched(): ReactElement {
  const signedIn = useCurrentScope() !== null;
  return (
    <Frame
      online={useOnline()}
      standIns={useServerConfig().value?.standIns ?? []}
      background={usePathname().startsWith('/chat/') ? 'page' : 'ground'}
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
