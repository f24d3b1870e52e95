import { eq } from 'drizzle-orm';
import type { ImageFormat, ImageStyle } from '../../../contract/choices';
import type { ImageRequest } from '../../../contract/images';
import type { Core } from '../../core';
import type { Job } from '../../core/actions/job';
import type { Outcome } from '../../core/actions/kinds';
import type { Db } from '../../core/db/database';
import { images } from './tables';
import type { WorkContext } from '../../core/work';
import type { Model } from '../../providers/openai-model';
import { checkPicture } from '../../core/media/picture';

// The image models have no style parameter.
const STYLE_NOTES: Record<ImageStyle, string> = {
  none: '',
  logo: 'Style: a clean, flat vector logo, centred on a plain background.',
  portrait: 'Style: a photographic portrait with soft light and a shallow depth of field.',
  anime: 'Style: an anime illustration with crisp line art and cel shading.',
  wallpaper: 'Style: an edge-to-edge wallpaper with calm space and no text.',
  art: 'Style: an expressive fine-art painting with visible brushwork.',
};

export class ImageJob implements Job {
  private stored: { fileId: string; format: ImageFormat } | undefined;

  constructor(
    private readonly core: Core,
    private readonly model: Model,
    private readonly userId: string,
    private readonly request: ImageRequest,
  ) {}

  async prepare(tx: Db): Promise<void> {
    await tx.insert(images).values({ ...this.request, userId: this.userId });
  }

  async work(context: WorkContext): Promise<'done' | 'blocked'> {
    const { prompt, style, size } = this.request;
    const styled = `${prompt}\n\n${STYLE_NOTES[style]}`.trimEnd();
    const outcome = await this.model.generateImage(context, { prompt: styled, size }, async (bytes) => {
      const picture = await checkPicture(bytes);
      this.stored = { fileId: await this.core.media.write(picture, context.signal), format: picture.format };
    });
    context.signal.throwIfAborted();
    return outcome;
  }

  async keep(tx: Db, { state }: Outcome): Promise<void> {
    if (state !== 'done' || !this.stored) return;
    await this.core.media.claim(tx, this.stored.fileId);
    await tx.update(images).set(this.stored).where(eq(images.id, this.request.id));
  }

  async release(): Promise<void> {
    if (this.stored) await this.core.media.discard(this.stored.fileId);
  }
}
