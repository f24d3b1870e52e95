import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ResultView } from '@/components/images/result-view';
import { exportFile } from '@/contexts/files/export';
import { useThumbnail, useWholePicture } from '@/contexts/images/files';
import { useDeleteImage, useGeneration, useImage, usePromptEditing } from '@/contexts/images/gallery';
import { go } from '@/contexts/navigation';
import { useReport } from '@/contexts/report';

export default function Result(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const image = useImage(id);
  const file = useWholePicture(image.value);
  const generation = useGeneration(id);
  const { unsentPrompt, copyToForm } = usePromptEditing();
  return (
    <ResultView
      image={image}
      unreachable={image.unreachable}
      file={file}
      thumbnailUri={useThumbnail(image.value).value?.uri}
      generation={generation}
      onRegenerate={({ prompt, style, size }) =>
        generation.start({ prompt, style, size }, (next) => go.toSibling(next.id))
      }
      onExport={(how) => file.value && exportFile(how, file.value)}
      unsentPrompt={unsentPrompt}
      onEdit={(edited) => {
        copyToForm(edited);
        go.backTo('/image');
      }}
      onDelete={useDeleteImage(id, go.back)}
      onReport={useReport()}
      onBack={go.back}
    />
  );
}
