import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ServerConfig } from '@/services/contract/account';
import { googleSignIn } from '@/services/device/google-sign-in';
import { signIn } from './session';

interface SignInFlow {
  status: 'idle' | 'busy' | 'failed';
  start(demoName: string): void;
  /** Where Google must draw the button itself: call it with the element that will hold it. */
  drawButton?(host: unknown): void;
}

export function useSignIn(config: ServerConfig | undefined): SignInFlow {
  const [status, setStatus] = useState<SignInFlow['status']>('idle');
  const locale = useTranslation().i18n.language;
  const clientId = config?.googleWebClientId;

  const attempt = useCallback(async (getToken: () => Promise<string | null | undefined> | string): Promise<void> => {
    setStatus('busy');
    try {
      const idToken = await getToken();
      if (idToken) await signIn(idToken);
      setStatus(idToken ? 'idle' : 'failed');
    } catch {
      setStatus('failed');
    }
  }, []);

  const drawButton = useCallback(
    (host: unknown): void => {
      if (!host || !clientId) return;
      const onToken = (idToken: string): void => void attempt(() => idToken);
      googleSignIn.drawButton?.(host, { clientId, locale, onToken }).catch(() => setStatus('failed'));
    },
    [attempt, clientId, locale],
  );

  return {
    status,
    start: (demoName) => void attempt(async () => (clientId ? googleSignIn.prompt?.(clientId) : `demo:${demoName}`)),
    drawButton: clientId && googleSignIn.drawButton ? drawButton : undefined,
  };
}
