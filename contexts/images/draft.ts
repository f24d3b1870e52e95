import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { failureOf, isUncertain } from '@/services/api/http';
import type { GeneratedImage, ImageRequest } from '@/services/contract/images';
import type { Generation, ImageChoices } from '@/services/contract/views';
import { editList } from '../cache/lists';
import { useSaved } from '../cache/saved-values';
import { creditsMoved } from '../credits/balance';
import { useScope } from '../session/scope';
import type { UserScope } from '../session/user-scope';
import { GALLERY_KEY } from './gallery';

/** `form` is what is typed. `attempt` was sent and not answered, and has an id to repeat. */
export type ImageDraft = ImageChoices & { id?: string };

const BLANK: ImageChoices = { prompt: '', style: 'none', size: '1024x1024' };

export function useImageForm(): { choices: ImageChoices; change(changes: Partial<ImageChoices>): void } {
  const { imageDrafts } = useScope();
  const choices = useSaved(imageDrafts, 'form') ?? BLANK;
  return { choices, change: (changes) => imageDrafts.set('form', { ...choices, ...changes }) };
}

async function order({ api, queries, imageDrafts }: UserScope, { prompt, style, size }: ImageChoices): Promise<string> {
  const earlier = imageDrafts.get('attempt');
  const isRepeat = earlier?.prompt.trim() === prompt.trim() && earlier.style === style && earlier.size === size;
  const request: ImageRequest = { id: (isRepeat && earlier.id) || randomUUID(), prompt, style, size };
  imageDrafts.set('attempt', request);
  try {
    const { balance, ...image } = await api.generateImage(request);
    imageDrafts.set('attempt', undefined);
    editList<GeneratedImage>(queries, GALLERY_KEY, {
      add: [image],
      change: (old) => (old.id === image.id ? null : old),
    });
    creditsMoved(queries, balance);
    return image.id;
  } catch (error) {
    if (isUncertain(error)) void queries.invalidateQueries({ queryKey: GALLERY_KEY });
    else imageDrafts.set('attempt', undefined);
    creditsMoved(queries);
    throw error;
  }
}

export function useGeneration(onAccepted: (id: string) => void): Generation {
  const scope = useScope();
  const { mutate, isPending, error } = useMutation({ mutationFn: (choices: ImageChoices) => order(scope, choices) });
  return {
    busy: isPending,
    failure: error ? failureOf(error) : undefined,
    start: (choices) => mutate(choices, { onSuccess: onAccepted }),
  };
}
