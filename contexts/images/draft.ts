import type { ImageRequest } from '@/services/contract/images';
import { type Drafting, SavedValues, useSavedDraft } from '../cache/saved-values';

export type ImageChoices = Omit<ImageRequest, 'id'>;

export const IMAGE_DRAFTS = new SavedValues<ImageChoices>('image-draft');

const BLANK: ImageChoices = { prompt: '', style: 'none', size: '1024x1024' };

export function useImageForm(): Drafting<ImageChoices> {
  return useSavedDraft(IMAGE_DRAFTS, 'form', BLANK);
}
