import { useMutation } from '@tanstack/react-query';
import { ACCOUNT_KEY } from './credits/balance';
import { useScope } from './session/scope';
import { endSession, signOut } from './session/session';
import { showFailure } from './toasts';

/** `onSaved` is not called when the server refuses or cannot be reached; a toast says so. */
export function useChooseReplyLanguage(onSaved: () => void): (code: string) => void {
  const { api, queries } = useScope();
  const { mutate } = useMutation({
    mutationFn: (replyLanguage: string) => api.call('PATCH /me', { body: { replyLanguage } }),
    onSuccess: (account) => queries.setQueryData(ACCOUNT_KEY, account),
    onError: showFailure,
  });
  return (code) => mutate(code, { onSuccess: onSaved });
}

export function useLeaving(): { signOut(): void; deleteAccount(): void; deleting: boolean } {
  const scope = useScope();
  const deletion = useMutation({
    mutationFn: () => scope.api.call('DELETE /me'),
    onSuccess: () => endSession(scope.token),
    onError: showFailure,
  });
  return { signOut: () => signOut(scope), deleteAccount: () => deletion.mutate(), deleting: deletion.isPending };
}
