import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { publicApi } from '@/services/api/client';
import type { AppleSignInRequest, ServerConfig } from '@/services/contract/account';
import { appleSignIn } from '@/services/device/apple-sign-in';
import { googleSignIn } from '@/services/device/google-sign-in';
import { type SessionEnd, startSession, useSessionEnd } from './session';

interface SignInFlow {
  status: 'idle' | 'busy' | 'failed';
  lastEnd: SessionEnd | null;
  start(demoName: string): void;
  /** Where Google must draw the button itself: call it with the element that will hold it. */
  drawButton?(host: unknown): void;
  /** Only where both the server and the device offer it. */
  startWithApple?(): void;
}

export async function signInWithGoogle(idToken: string | null | undefined): Promise<void> {
  if (!idToken) throw new Error('The sign-in was cancelled');
  await startSession(await publicApi.call('POST /auth/google', { body: { idToken } }));
}

async function signInWithApple(body: AppleSignInRequest): Promise<void> {
  await startSession(await publicApi.call('POST /auth/apple', { body }));
}

function useDeviceOffersApple(): boolean {
  const [offers, setOffers] = useState(false);
  useEffect(() => void appleSignIn?.isAvailable().then(setOffers), []);
  return offers;
}

export function useSignIn(config: ServerConfig | undefined): SignInFlow {
  const [status, setStatus] = useState<SignInFlow['status']>('idle');
  const locale = useTranslation().i18n.language;
  const clientId = config?.googleWebClientId;
  const offersApple = useDeviceOffersApple() && config?.appleSignIn;

  const attempt = useCallback((signIn: () => Promise<void>): void => {
    setStatus('busy');
    signIn().then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }, []);

  const drawButton = useCallback(
    (host: unknown): void => {
      if (!host || !clientId) return;
      const onToken = (idToken: string): void => attempt(() => signInWithGoogle(idToken));
      googleSignIn.drawButton?.(host, { clientId, locale, onToken }).catch(() => setStatus('failed'));
    },
    [attempt, clientId, locale],
  );

  return {
    status,
    lastEnd: useSessionEnd(),
    start: (demoName) =>
      attempt(async () => signInWithGoogle(clientId ? await googleSignIn.prompt?.(clientId) : `demo:${demoName}`)),
    drawButton: clientId && googleSignIn.drawButton ? drawButton : undefined,
    startWithApple: offersApple ? () => attempt(async () => appleSignIn?.prompt(signInWithApple)) : undefined,
  };
}
