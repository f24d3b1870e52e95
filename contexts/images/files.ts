import { THUMBNAIL_FORMAT } from '@/services/contract/choices';
import type { GeneratedImage } from '@/services/contract/images';
import type { LocalFile } from '@/services/device/adapters';
import type { Loaded } from '../cache/queries';
import { useStoredFile } from '../files/stored-file';

export function useWholePicture(image: GeneratedImage | undefined): Loaded<LocalFile> {
  return useStoredFile(
    image?.url
      ? { path: image.url, name: `${image.id}.${image.format}`, mediaType: `image/${image.format}` }
      : undefined,
  );
}

export function useThumbnail(image: GeneratedImage | undefined): Loaded<LocalFile> {
  const name = `${image?.id}.thumbnail.${THUMBNAIL_FORMAT}`;
  return useStoredFile(
    image?.thumbnailUrl ? { path: image.thumbnailUrl, name, mediaType: `image/${THUMBNAIL_FORMAT}` } : undefined,
  );
}
