import { type QueryKey, useMutation, useQuery } from '@tanstack/react-query';
import { failureOf, unlessGone } from '@/services/api/http';
import type { AcceptedWriting, Writing, WritingRequest } from '@/services/contract/writing';
import { type PaidAction, usePaidAction, usePendingActions } from '../actions/paid-action';
import { type GrowingText, stopText, useGrowingText } from '../actions/streamed-text';
import { definePaidTool } from '../actions/tool';
import { findItem, type Listing, replaceItem, useList } from '../cache/lists';
import { type Loaded, loadedOf } from '../cache/queries';
import { creditsMoved } from '../credits/balance';
import { useScope } from '../session/scope';
import { showFailure } from '../toasts';

export type WritingInput = Omit<WritingRequest, 'id'>;

const HISTORY_KEY = ['writings'];
const resultKey = (id: string): QueryKey => ['writing', id];

const WRITING = definePaidTool<WritingInput, AcceptedWriting>({
  kind: 'writing',
  // The result's own screen hears of the end from the text's stream.
  pollMs: 2000,
  send: ({ api }, body) => api.call('POST /writing', { body }),
  shownIn: (id) => [HISTORY_KEY, resultKey(id)],
  onAccepted: ({ queries }, { id }, answer) => void (answer && queries.setQueryData<Writing>(resultKey(id), answer)),
});

/** `place` is a tool's form, or the result that is tried again. */
export function useWrite(place: string): PaidAction<WritingInput> {
  return usePaidAction(WRITING, place);
}

export function useWritings(): Listing<Writing> {
  const { api } = useScope();
  const history = useList(HISTORY_KEY, (cursor) => api.call('GET /writing', { query: { cursor } }));
  usePendingActions(
    WRITING,
    history.items.filter(({ state }) => state === 'pending').map(({ id }) => id),
  );
  return history;
}

interface OpenWriting extends Loaded<Writing> {
  growing: GrowingText | undefined;
  unreachable: boolean;
  stop(): void;
  save(saved: boolean): void;
  remove(onRemoved: () => void): void;
}

/** Starts from the history's copy, and asks the server, since another device may have deleted it. */
export function useWriting(id: string): OpenWriting {
  const scope = useScope();
  const { api, queries } = scope;
  const params = { id };
  const query = useQuery({
    queryKey: resultKey(id),
    initialData: () => findItem<Writing>(queries, HISTORY_KEY, id),
    initialDataUpdatedAt: 0,
    meta: { keep: true },
    queryFn: () =>
      api.call('GET /writing/:id', { params }).catch((error: unknown) => {
        if (failureOf(error) === 'not_found') replaceItem(queries, HISTORY_KEY, id, null);
        throw error;
      }),
  });
  const saving = useMutation({
    mutationFn: (saved: boolean) => api.call('PATCH /writing/:id', { params, body: { saved } }),
    // In turn, so that the last of two quick taps wins.
    scope: { id },
    onSuccess: (result) => queries.setQueryData(resultKey(id), result),
    onError: showFailure,
    // After a lost answer too, since the server may have saved it.
    onSettled: () => [HISTORY_KEY, resultKey(id)].forEach((queryKey) => void queries.invalidateQueries({ queryKey })),
  });
  const removal = useMutation({
    mutationFn: () => api.call('DELETE /writing/:id', { params }).catch(unlessGone),
    onSuccess() {
      replaceItem(queries, HISTORY_KEY, id, null);
      queries.removeQueries({ queryKey: resultKey(id) });
      creditsMoved(queries);
    },
    onError: showFailure,
  });
  const pendingId = query.data?.state === 'pending' ? id : undefined;
  return {
    ...loadedOf(query),
    ...usePendingActions(WRITING, pendingId ? [pendingId] : [], { showsRefunds: true }),
    growing: useGrowingText(pendingId),
    stop: () => stopText(scope, id),
    save: saving.mutate,
    remove: (onRemoved) => removal.mutate(undefined, { onSuccess: onRemoved }),
  };
}
