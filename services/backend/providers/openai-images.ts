import type OpenAI from 'openai';
import type { ImageSize } from '../../contract/choices';
import { sha256 } from '../core/hash';
import { WorkError } from '../core/log';
import type { Settings } from '../core/settings';
import { isSafetyBlock } from './openai-client';

export interface ImageCall {
  prompt: string;
  size: ImageSize;
  userId: string;
  signal: AbortSignal;
}

export type GenerateImage = (call: ImageCall) => Promise<Buffer | 'blocked'>;

export function openAiImages(client: OpenAI, settings: Settings): GenerateImage {
  return async ({ prompt, size, userId, signal }) => {
    const request = {
      model: settings.OPENAI_IMAGE_MODEL,
      prompt,
      size,
      // Left at `auto`, the price of an image would vary.
      quality: settings.OPENAI_IMAGE_QUALITY,
      // A fraction of a PNG's size, which counts on a phone's connection.
      output_format: 'jpeg',
      output_compression: 92,
      safety_identifier: sha256(userId),
    } as const;
    try {
      const base64 = (await client.images.generate(request, { signal })).data?.[0]?.b64_json;
      if (!base64) throw new WorkError('no image in the answer');
      return Buffer.from(base64, 'base64');
    } catch (error) {
      if (isSafetyBlock(error)) return 'blocked';
      throw error;
    }
  };
}
