import type { ReactElement } from 'react';
import { ImageForm } from '@/components/images/image-form';
import { ImageView } from '@/components/images/image-view';
import { useWallet } from '@/contexts/account';
import { useGeneration, useImageForm } from '@/contexts/images/draft';
import { useThumbnail } from '@/contexts/images/files';
import { useGallery } from '@/contexts/images/gallery';
import { go } from '@/contexts/navigation';

function Form(): ReactElement {
  const { choices, change } = useImageForm();
  return (
    <ImageForm
      choices={choices}
      onChange={change}
      generation={useGeneration(go.result)}
      wallet={useWallet()}
      onCredits={go.credits}
    />
  );
}

export default function Image(): ReactElement {
  return (
    <ImageView
      form={<Form />}
      gallery={useGallery()}
      tiles={{ useThumbnail, onOpen: go.result }}
      balance={useWallet().balance}
      onCredits={go.credits}
    />
  );
}
