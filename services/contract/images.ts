import { z } from 'zod';
import { ACTION_STATES, IMAGE_FORMATS, IMAGE_SIZES, IMAGE_STYLES } from './choices';
import { Credits, Id, Moment, typedText } from './fields';
import { IMAGE_PROMPT } from './limits';

export const ImageRequest = z.object({
  id: Id,
  prompt: typedText(IMAGE_PROMPT),
  style: z.enum(IMAGE_STYLES),
  size: z.enum(IMAGE_SIZES),
});
export type ImageRequest = z.infer<typeof ImageRequest>;

const FilePath = z
  .string()
  .nullable()
  .describe("A path on this server that needs the owner's token. Null unless done.");

export const GeneratedImage = z.object({
  id: z.uuid(),
  prompt: z.string(),
  style: z.enum(IMAGE_STYLES),
  size: z.enum(IMAGE_SIZES),
  state: z.enum(ACTION_STATES),
  format: z.enum(IMAGE_FORMATS).nullable(),
  url: FilePath,
  thumbnailUrl: FilePath,
  refunded: Credits.describe('Credits given back for this image.'),
  createdAt: Moment,
});
export type GeneratedImage = z.infer<typeof GeneratedImage>;

export const AcceptedImage = GeneratedImage.extend({ balance: Credits });
export type AcceptedImage = z.infer<typeof AcceptedImage>;
