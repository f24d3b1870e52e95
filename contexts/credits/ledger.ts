import type { LedgerEntry } from '@/services/contract/credits';
import type { Listing } from '@/services/contract/views';
import { useList } from '../cache/lists';
import { useScope } from '../session/scope';
import { LEDGER_KEY } from './balance';

export function useLedger(): Listing<LedgerEntry> {
  return useList(LEDGER_KEY, useScope().api.ledger);
}
