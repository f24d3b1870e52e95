import { type QueryClient, skipToken, useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { THUMBNAIL_FORMAT } from '@/services/contract/choices';
import type { GeneratedImage } from '@/services/contract/images';
import type { Loaded } from '@/services/contract/views';
import type { PictureFile } from '@/services/device/adapters';
import { fileStore } from '@/services/device/file-store';
import { pictureExport } from '@/services/device/picture-export';
import { i18n } from '@/services/i18n';
import { cachedPicture } from '../cache/picture-cache';
import { loadedOf } from '../cache/queries';
import { useScope } from '../session/scope';
import { showToast } from '../toasts';

const FILE = 'picture-file';

export function releasePicturesWith(queries: QueryClient): void {
  queries.getQueryCache().subscribe(({ type, query }) => {
    const file = query.state.data as PictureFile | undefined;
    if (type === 'removed' && query.queryKey[0] === FILE && file) fileStore.release(file.uri);
  });
}

export function usePictureFile(image: GeneratedImage | undefined, variant: 'whole' | 'thumbnail'): Loaded<PictureFile> {
  const { api, signedOut } = useScope();
  const [path, format, suffix] =
    variant === 'whole' ? [image?.url, image?.format, ''] : [image?.thumbnailUrl, THUMBNAIL_FORMAT, '.thumbnail'];
  const name = `${image?.id}${suffix}.${format}`;
  const mediaType = `image/${format}`;
  const load = async (from: string): Promise<PictureFile> => ({
    name,
    mediaType,
    uri: await cachedPicture({ name, mediaType, signedOut, download: () => api.download(from) }),
  });
  return loadedOf(
    useQuery({
      queryKey: [FILE, name],
      queryFn: path ? () => load(path) : skipToken,
      // The first try may need no network.
      networkMode: 'offlineFirst',
      staleTime: Infinity,
      gcTime: 30_000,
    }),
  );
}

export function useThumbnail(image: GeneratedImage | undefined): string | undefined {
  return usePictureFile(image, 'thumbnail').value?.uri;
}

export async function exportPicture(how: 'save' | 'share', file: PictureFile): Promise<void> {
  const outcome = await pictureExport[how](file).catch(() => 'exportFailed' as const);
  if (outcome === 'shared') return;
  const waysOut = [
    { label: i18n.t('image.openSettings'), run: (): void => void Linking.openSettings() },
    { label: i18n.t('image.share'), run: (): void => void exportPicture('share', file) },
  ];
  showToast({ text: i18n.t(`image.${outcome}`), actions: outcome === 'denied' ? waysOut : undefined });
}
