import { type QueryKey, useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { ensureDeleted } from '@/services/api/deletion';
import { failureOf } from '@/services/api/http';
import type { Roadmap, RoadmapRequest } from '@/services/contract/career';
import { i18n } from '@/services/i18n';
import { type PaidAction, usePaidAction, usePendingActions } from '../actions/paid-action';
import { definePaidTool } from '../actions/tool';
import { addItem, findItem, type Listing, replaceItem, useList } from '../cache/lists';
import { type Loaded, loadedOf } from '../cache/queries';
import { creditsMoved } from '../credits/balance';
import { useScope } from '../session/scope';
import type { UserScope } from '../session/user-scope';
import { showFailure } from '../toasts';
import { editMatches, MATCHES_KEY } from './matches';

const ROADMAPS_KEY = ['roadmaps'];
const roadmapKey = (id: string): QueryKey => ['roadmap', id];

type RoadmapOrder = Pick<RoadmapRequest, 'code' | 'resumeId'>;

const ROADMAP = definePaidTool<RoadmapOrder, Roadmap>({
  kind: 'roadmap',
  pollMs: 700,
  send: ({ api }, order) => api.call('POST /roadmaps', { body: { ...order, language: i18n.language } }),
  shownIn: (id) => [ROADMAPS_KEY, roadmapKey(id), MATCHES_KEY],
  onAccepted(scope, { id, code }, roadmap) {
    if (roadmap) addItem(scope.queries, ROADMAPS_KEY, roadmap);
    editMatches(scope, (match) => (match.code === code ? { ...match, roadmapId: id } : match));
  },
});

/** `place` is the list of matches, or the failed roadmap that is tried again. */
export function useRoadmapOrder(place: string): PaidAction<RoadmapOrder> {
  return usePaidAction(ROADMAP, place);
}

const pendingIdsOf = (roadmaps: Roadmap[]): string[] =>
  roadmaps.filter(({ state }) => state === 'pending').map(({ id }) => id);

export function useRoadmaps(): Listing<Roadmap> {
  const { api } = useScope();
  const roadmaps = useList(ROADMAPS_KEY, (cursor) => api.call('GET /roadmaps', { query: { cursor } }));
  usePendingActions(ROADMAP, pendingIdsOf(roadmaps.items));
  return roadmaps;
}

function forgetRoadmap(scope: UserScope, id: string): void {
  replaceItem(scope.queries, ROADMAPS_KEY, id, null);
  editMatches(scope, (match) => (match.roadmapId === id ? { ...match, roadmapId: null } : match));
  void scope.queries.invalidateQueries({ queryKey: MATCHES_KEY });
}

interface Check {
  index: number;
  done: boolean;
}

interface OpenRoadmap extends Loaded<Roadmap> {
  unreachable: boolean;
  check(check: Check): void;
}

/** A check shows at once. If the server doesn't take it, it goes again and the user is told. */
export function useRoadmap(id: string): OpenRoadmap {
  const scope = useScope();
  const { api, queries } = scope;
  const queryKey = roadmapKey(id);
  const query = useQuery({
    queryKey,
    initialData: () => findItem<Roadmap>(queries, ROADMAPS_KEY, id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
    queryFn: () =>
      api.call('GET /roadmaps/:id', { params: { id } }).catch((error: unknown) => {
        if (failureOf(error) === 'not_found') forgetRoadmap(scope, id);
        throw error;
      }),
  });

  const { mutate: check } = useMutation({
    mutationKey: queryKey,
    // One at a time, so that the last tap on a step is the one that stands.
    scope: { id },
    mutationFn: ({ index, done }: Check) =>
      api.call('PUT /roadmaps/:id/steps/:index', { params: { id, index: String(index) }, body: { done } }),
    async onSuccess(roadmap) {
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, roadmap);
      replaceItem(queries, ROADMAPS_KEY, id, roadmap);
    },
    onError(error) {
      showFailure(error);
      for (const key of [queryKey, ROADMAPS_KEY]) void queries.invalidateQueries({ queryKey: key });
    },
  });
  const unsaved = useMutationState({
    filters: { mutationKey: queryKey, status: 'pending' },
    select: ({ state }) => state.variables as Check,
  });
  const doneByIndex = new Map(unsaved.map(({ index, done }) => [index, done]));
  const value = query.data && {
    ...query.data,
    steps: query.data.steps.map((step, index) => ({ ...step, done: doneByIndex.get(index) ?? step.done })),
  };

  const { unreachable } = usePendingActions(ROADMAP, pendingIdsOf(value ? [value] : []), { showsRefunds: true });
  return { ...loadedOf(query), value, unreachable, check };
}

export function useDeleteRoadmap(id: string, onDeleted: () => void): () => void {
  const scope = useScope();
  const { mutate } = useMutation({
    mutationFn: () => ensureDeleted(() => scope.api.call('DELETE /roadmaps/:id', { params: { id } })),
    onSuccess() {
      creditsMoved(scope.queries);
      forgetRoadmap(scope, id);
    },
    onError: showFailure,
  });
  return () => mutate(undefined, { onSuccess: onDeleted });
}
