import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import type { GeneratedImage } from '@/services/contract/images';
import { Touch } from '../ui/button';
import { Icon } from '../ui/icon';
import { Spinner } from '../ui/spinner';
import { Text } from '../ui/text';

export interface TileSource {
  /** Each tile loads its own thumbnail, and only while it is mounted. */
  useThumbnail(image: GeneratedImage): string | undefined;
  onOpen(id: string): void;
}

export function GalleryTile({ image, useThumbnail, onOpen }: TileSource & { image: GeneratedImage }): ReactElement {
  const { id, prompt, state } = image;
  const thumbnailUri = useThumbnail(image);
  const { t } = useTranslation();
  const status = state === 'done' ? undefined : t(state === 'pending' ? 'image.pending' : 'image.notMade');
  return (
    <Touch label={status ? `${status}: ${prompt}` : prompt} onPress={() => onOpen(id)} className="aspect-square p-0.5">
      <View className="flex-1 overflow-hidden rounded-small bg-fill">
        {thumbnailUri ? (
          <Image source={{ uri: thumbnailUri }} resizeMode="cover" className="flex-1" />
        ) : (
          status && (
            <View className="flex-1 items-center justify-center gap-1.5 p-2">
              {state === 'pending' ? (
                <Spinner colour="tint" />
              ) : (
                <Icon name={state === 'blocked' ? 'blocked' : 'alert'} colour="muted" />
              )}
              <Text size="caption" tone="muted" align="center" typed numberOfLines={2} className="max-w-full">
                {prompt}
              </Text>
            </View>
          )
        )}
      </View>
    </Touch>
  );
}
