import { useMutation } from '@tanstack/react-query';
import { ensureDeleted } from '@/services/api/deletion';
import { failureOf } from '@/services/api/http';
import type { AcceptedVideo, Video, VideoRequest } from '@/services/contract/videos';
import { isActive } from '@/services/contract/videos.values';
import { usePendingActions } from '../actions/paid-action';
import { definePaidTool } from '../actions/tool';
import { removeFiles } from '../cache/file-cache';
import { addItem, type Listing, replaceItem, useList } from '../cache/lists';
import { useScope } from '../session/scope';
import type { UserScope } from '../session/user-scope';
import { showFailure } from '../toasts';
import { type DraftPhoto, uploadPhoto } from '../uploads/photos';

const VIDEOS_KEY = ['videos'];

/** A video that is made again names a photo that the server already has. */
export type VideoOrder = Omit<VideoRequest, 'id'> & { toUpload?: DraftPhoto };

export const VIDEO = definePaidTool<VideoOrder, AcceptedVideo>({
  kind: 'video',
  pollMs: 10_000,
  hasStages: true,
  async send(scope, { toUpload, ...body }) {
    if (toUpload) await uploadPhoto(scope, toUpload);
    return scope.api.call('POST /videos', { body });
  },
  shownIn: () => [VIDEOS_KEY],
  onAccepted: ({ queries }, _request, video) => video && addItem<Video>(queries, VIDEOS_KEY, video),
});

export function useVideos(): Listing<Video> & { unreachable: boolean } {
  const { api } = useScope();
  const videos = useList(VIDEOS_KEY, (cursor) => api.call('GET /videos', { query: { cursor } }));
  const activeIds = videos.items.filter(({ state }) => isActive(state)).map(({ id }) => id);
  return { ...videos, ...usePendingActions(VIDEO, activeIds, { showsRefunds: true }) };
}

async function forgetVideo({ queries }: UserScope, id: string): Promise<void> {
  replaceItem(queries, VIDEOS_KEY, id, null);
  await removeFiles(id);
}

/** The link in the list may be days old, so each use asks for a new one. */
export async function freshLinkOf(scope: UserScope, id: string): Promise<string> {
  const { url } = await scope.api.call('GET /videos/:id', { params: { id } }).catch(async (error: unknown) => {
    if (failureOf(error) === 'not_found') await forgetVideo(scope, id);
    throw error;
  });
  if (!url) throw new Error('The video has no file');
  return url;
}

export function useDeleteVideo(): (id: string) => void {
  const scope = useScope();
  return useMutation({
    mutationFn: (id: string) => ensureDeleted(() => scope.api.call('DELETE /videos/:id', { params: { id } })),
    onSuccess: (_, id) => forgetVideo(scope, id),
    onError: showFailure,
  }).mutate;
}
