import type { QueryClient } from '@tanstack/react-query';
import type { Account } from '@/services/contract/account';

export const ACCOUNT_KEY = ['account'];
export const LEDGER_KEY = ['ledger'];

/** Shows a balance that an answer carried, then asks again, since two answers can cross. */
export function creditsMoved(queries: QueryClient, balance?: number): void {
  if (balance !== undefined)
    queries.setQueryData<Account>(ACCOUNT_KEY, (account) => account && { ...account, balance });
  for (const queryKey of [ACCOUNT_KEY, LEDGER_KEY]) void queries.invalidateQueries({ queryKey });
}
