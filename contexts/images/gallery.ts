import { type QueryKey, useMutation, useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { failureOf } from '@/services/api/http';
import type { GeneratedImage } from '@/services/contract/images';
import type { Listing, Loaded } from '@/services/contract/views';
import { itemsOf, type Pages, replaceItem, useList } from '../cache/lists';
import { removePictures } from '../cache/picture-cache';
import { loadedOf } from '../cache/queries';
import { creditsMoved } from '../credits/balance';
import { useScope } from '../session/scope';
import type { UserScope } from '../session/user-scope';
import { showFailure } from '../toasts';

export const GALLERY_KEY = ['gallery'];
const POLL_MS = 600;

const imageKey = (id: string): QueryKey => ['image', id];

function replaceInGallery({ queries }: UserScope, id: string, image: GeneratedImage | null): void {
  replaceItem(queries, GALLERY_KEY, id, image);
  creditsMoved(queries);
}

/** Starts from the gallery's copy. An image that has ended never changes, so only a pending one is asked for. */
function imageQuery(scope: UserScope, id: string): UseQueryOptions<GeneratedImage> {
  return {
    queryKey: imageKey(id),
    initialData: () =>
      itemsOf(scope.queries.getQueryData<Pages<GeneratedImage>>(GALLERY_KEY)).find((image) => image.id === id),
    staleTime: Infinity,
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.state === 'pending' && failureOf(state.error) !== 'not_found' && POLL_MS,
    async queryFn() {
      const image = await scope.api.image(id).catch((error: unknown) => {
        if (failureOf(error) === 'not_found') replaceInGallery(scope, id, null);
        throw error;
      });
      if (image.state !== 'pending') replaceInGallery(scope, id, image);
      return image;
    },
  };
}

export function useGallery(): Listing<GeneratedImage> {
  const scope = useScope();
  const gallery = useList(GALLERY_KEY, scope.api.images);
  useQueries({
    queries: gallery.items.filter(({ state }) => state === 'pending').map(({ id }) => imageQuery(scope, id)),
  });
  return gallery;
}

export function useImage(id: string): Loaded<GeneratedImage> {
  return loadedOf(useQuery(imageQuery(useScope(), id)));
}

export function useDeleteImage(id: string, onDeleted: () => void): () => void {
  const scope = useScope();
  const { mutate } = useMutation({
    mutationFn: () => scope.api.deleteImage(id),
    async onSuccess() {
      replaceInGallery(scope, id, null);
      await removePictures(id);
    },
    onError: showFailure,
  });
  return () => mutate(undefined, { onSuccess: onDeleted });
}
