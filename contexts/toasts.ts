import { setStringAsync } from 'expo-clipboard';
import { create } from 'zustand';
import { failureOf } from '@/services/api/http';
import type { Toast } from '@/services/contract/views';
import { i18n } from '@/services/i18n';

const BRIEF_MS = 3000;
export const WITH_ACTION_MS = 6000;

export const useToast = create<Toast | null>(() => null);

let timer: ReturnType<typeof setTimeout> | undefined;

/** Given a toast, hides only that one. */
export function hideToast(only?: Toast): void {
  if (only && only !== useToast.getState()) return;
  clearTimeout(timer);
  useToast.setState(null, true);
}

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  timer = setTimeout(() => hideToast(), toast.actions ? WITH_ACTION_MS : BRIEF_MS);
  useToast.setState(toast, true);
}

export function showFailure(error: unknown): void {
  const failure = failureOf(error);
  // A call that was cut by a sign-out has nothing to say to whoever comes next.
  if (failure !== 'signed_out') showToast({ text: i18n.t(`failure.${failure}`) });
}

export function copyText(text: string): void {
  void setStringAsync(text).then((copied) =>
    showToast({ text: i18n.t(copied ? 'common.copied' : 'failure.internal') }),
  );
}
