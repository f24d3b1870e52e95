import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { eq } from 'drizzle-orm';
import { THUMBNAIL_FORMAT } from '../../../contract/choices';
import { ROUTES } from '../../../contract/routes';
import { actions } from '../../core/db/tables';
import { images } from './tables';
import type { Api } from '../../core/http/api';
import { notFound } from '../../core/http/errors';
import type { Parts } from '../../parts';
import { describeImage, listImages, requireImage } from './gallery';
import { ImageJob } from './image-job';

export function imageRoutes(api: Api, parts: Parts): void {
  const { db, runner, media, chores } = parts;

  api.on(ROUTES.generateImage, async ({ user, body }) => {
    const input = [body.prompt, body.style, body.size];
    const balance = await runner.start(
      { id: body.id, userId: user.id, kind: 'image', input },
      new ImageJob(parts, user.id, body),
    );
    return { ...describeImage(await requireImage(db, user.id, body.id)), balance };
  });

  api.on(ROUTES.images, ({ user, query }) => listImages(db, user.id, query.cursor));

  api.on(ROUTES.image, async ({ user, params }) => describeImage(await requireImage(db, user.id, params.id)));

  api.on(ROUTES.imageFile, async ({ user, params, response }) => {
    const { fileId, format } = await requireImage(db, user.id, params.id);
    if (!fileId) throw notFound('file');
    const file = await open(media.pathOf(fileId, params.variant));
    response.writeHead(200, {
      'Content-Type': `image/${params.variant === 'file' ? format : THUMBNAIL_FORMAT}`,
      'Content-Length': (await file.stat()).size,
      'X-Content-Type-Options': 'nosniff',
    });
    // It rejects when the reader leaves, and has then closed both ends.
    await pipeline(file.createReadStream(), response).catch(() => {});
  });

  api.on(ROUTES.deleteImage, async ({ user, params }) => {
    await requireImage(db, user.id, params.id);
    await runner.endThen(user.id, eq(actions.id, params.id), async (tx) => {
      await media.letGo(
        tx,
        await tx.delete(images).where(eq(images.id, params.id)).returning({ fileId: images.fileId }),
      );
    });
    await chores.run('remove files', () => media.sweep());
  });
}
