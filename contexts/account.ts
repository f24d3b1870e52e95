import { useMutation, useQuery } from '@tanstack/react-query';
import type { Account } from '@/services/contract/account';
import type { ReportRequest } from '@/services/contract/reports';
import type { Loaded, Wallet } from '@/services/contract/views';
import { i18n } from '@/services/i18n';
import { loadedOf } from './cache/queries';
import { useOnline } from './connectivity';
import { ACCOUNT_KEY } from './credits/balance';
import { useServerConfig } from './server-config';
import { useScope } from './session/scope';
import { endSession, signOut } from './session/session';
import { showFailure, showToast } from './toasts';

export function useAccount(): Loaded<Account> {
  return loadedOf(useQuery({ queryKey: ACCOUNT_KEY, queryFn: useScope().api.account, meta: { keep: true } }));
}

export function useWallet(): Wallet {
  return { balance: useAccount().value?.balance, costs: useServerConfig().value?.costs, online: useOnline() };
}

/** `onSaved` is not called when the server refuses or cannot be reached; a toast says so. */
export function useChooseReplyLanguage(onSaved: () => void): (code: string) => void {
  const { api, queries } = useScope();
  const { mutate } = useMutation({
    mutationFn: (replyLanguage: string) => api.changeAccount({ replyLanguage }),
    onSuccess: (account) => queries.setQueryData(ACCOUNT_KEY, account),
    onError: showFailure,
  });
  return (code) => mutate(code, { onSuccess: onSaved });
}

export function useLeaving(): { signOut(): void; deleteAccount(): void; deleting: boolean } {
  const scope = useScope();
  const deletion = useMutation({
    mutationFn: scope.api.deleteAccount,
    onSuccess: () => endSession(scope.token),
    onError: showFailure,
  });
  return { signOut: () => signOut(scope), deleteAccount: () => deletion.mutate(), deleting: deletion.isPending };
}

export function useReport(): (report: ReportRequest) => void {
  const { api } = useScope();
  return (report) => void api.report(report).then(() => showToast({ text: i18n.t('report.sent') }), showFailure);
}
