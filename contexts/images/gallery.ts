import { type QueryKey, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { ensureDeleted } from '@/services/api/deletion';
import { failureOf } from '@/services/api/http';
import type { AcceptedImage, GeneratedImage } from '@/services/contract/images';
import { type PaidAction, usePaidAction, usePendingActions } from '../actions/paid-action';
import { definePaidTool } from '../actions/tool';
import { removeFiles } from '../cache/file-cache';
import { addItem, findItem, itemsOf, type Listing, type Pages, replaceItem, useList } from '../cache/lists';
import { type Loaded, loadedOf } from '../cache/queries';
import { creditsMoved } from '../credits/balance';
import { useScope } from '../session/scope';
import type { UserScope } from '../session/user-scope';
import { showFailure } from '../toasts';
import { CHANGE_DRAFTS, type ImageChoices } from './draft';

const GALLERY_KEY = ['gallery'];
const imageKey = (id: string): QueryKey => ['image', id];

export function showInGallery({ queries }: UserScope, image: GeneratedImage | undefined): void {
  if (image) addItem(queries, GALLERY_KEY, image);
}

/** The images that this device has loaded. */
export function loadedImages({ queries }: UserScope): GeneratedImage[] {
  return itemsOf(queries.getQueryData<Pages<GeneratedImage>>(GALLERY_KEY));
}

export const IMAGE = definePaidTool<ImageChoices, AcceptedImage>({
  kind: 'image',
  pollMs: 600,
  send: ({ api }, body) => api.call('POST /images', { body }),
  shownIn: (id) => [GALLERY_KEY, imageKey(id)],
  onAccepted: (scope, _request, image) => showInGallery(scope, image),
});

/** `place` is the form, or the image that is made again. */
export function useGeneration(place: string): PaidAction<ImageChoices> {
  return usePaidAction(IMAGE, place);
}

const pendingIdsOf = (images: GeneratedImage[]): string[] =>
  images.filter(({ state }) => state === 'pending').map(({ id }) => id);

export function useGallery(): Listing<GeneratedImage> & { unreachable: boolean } {
  const { api } = useScope();
  const gallery = useList(GALLERY_KEY, (cursor) => api.call('GET /images', { query: { cursor } }));
  return { ...gallery, ...usePendingActions(IMAGE, pendingIdsOf(gallery.items)) };
}

async function forgetImage(scope: UserScope, id: string): Promise<void> {
  replaceItem(scope.queries, GALLERY_KEY, id, null);
  CHANGE_DRAFTS.set(scope, id, undefined);
  await removeFiles(id);
}

function fetchImage(scope: UserScope, id: string): Promise<GeneratedImage> {
  return scope.api.call('GET /images/:id', { params: { id } }).catch(async (error: unknown) => {
    if (failureOf(error) === 'not_found') await forgetImage(scope, id);
    throw error;
  });
}

/** Starts from the gallery's copy, and asks the server, since another device may have deleted it. */
export function useImage(id = ''): Loaded<GeneratedImage> & { unreachable: boolean } {
  const scope = useScope();
  const query = useQuery({
    queryKey: imageKey(id),
    initialData: () => findItem<GeneratedImage>(scope.queries, GALLERY_KEY, id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
    queryFn: id ? () => fetchImage(scope, id) : skipToken,
  });
  const pendingIds = pendingIdsOf(query.data ? [query.data] : []);
  return { ...loadedOf(query), ...usePendingActions(IMAGE, pendingIds, { showsRefunds: true }) };
}

export function useDeleteImage(id: string, onDeleted: () => void): () => void {
  const scope = useScope();
  const { mutate } = useMutation({
    mutationFn: () => ensureDeleted(() => scope.api.call('DELETE /images/:id', { params: { id } })),
    async onSuccess() {
      creditsMoved(scope.queries);
      await forgetImage(scope, id);
      // A change of this image may be open on a screen behind.
      void scope.queries.invalidateQueries({ queryKey: imageKey(id) });
    },
    onError: showFailure,
  });
  return () => mutate(undefined, { onSuccess: onDeleted });
}
