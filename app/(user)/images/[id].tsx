import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultView } from '@/components/images/result-view';
import { useReport, useWallet } from '@/contexts/account';
import { useGeneration, useImageForm } from '@/contexts/images/draft';
import { exportPicture, usePictureFile, useThumbnail } from '@/contexts/images/files';
import { useDeleteImage, useImage } from '@/contexts/images/gallery';
import { go } from '@/contexts/navigation';

export default function Result(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const image = useImage(id);
  const file = usePictureFile(image.value, 'whole');
  const form = useImageForm();
  return (
    <ResultView
      image={image}
      file={file}
      thumbnailUri={useThumbnail(image.value)}
      generation={useGeneration(go.otherResult)}
      wallet={useWallet()}
      onExport={(how) => file.value && exportPicture(how, file.value)}
      onEdit={({ prompt, style, size }) => {
        form.change({ prompt, style, size });
        go.backToImageForm();
      }}
      onDelete={useDeleteImage(id, go.back)}
      onReport={useReport()}
      onCredits={go.credits}
      onBack={go.back}
    />
  );
}
