import type { LedgerEntry } from '@/services/contract/credits';
import { type Listing, useList } from '../cache/lists';
import { useScope } from '../session/scope';
import { LEDGER_KEY } from './balance';

export function useLedger(): Listing<LedgerEntry> {
  const { api } = useScope();
  return useList(LEDGER_KEY, (cursor) => api.call('GET /ledger', { query: { cursor } }));
}
