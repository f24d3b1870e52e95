import pLimit from 'p-limit';
import sharp from 'sharp';
import { PHOTO_EDGE, PHOTO_MAX_PIXELS } from '../../../contract/uploads.values';
import { Refusal } from '../http/errors';
import { checkPicture, type Picture } from '../media/picture';

// An interlaced PNG or a progressive JPEG is decoded whole, which takes hundreds of megabytes at the limit.
const inTurn = pLimit(2);

function refuseDamaged(): never {
  throw new Refusal('unsupported_format', 'This photo is damaged or incomplete.');
}

/**
 * Redraws a photo as its viewer saw it: upright, in sRGB, and on white where it is transparent. The result is a JPEG
 * with no metadata, and so with no location.
 */
export async function normalisePhoto(bytes: Buffer): Promise<Picture> {
  // Cameras write JPEGs with harmless flaws, which sharp's default level would refuse.
  const photo = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuseDamaged);
  if (width * height > PHOTO_MAX_PIXELS) {
    const limit = `${PHOTO_MAX_PIXELS / 1e6} megapixels`;
    throw new Refusal('too_large', `A photo may have at most ${limit}, and this one is ${width} × ${height}.`);
  }
  const redrawn = photo
    .autoOrient()
    .resize(PHOTO_EDGE, PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 90 });
  return checkPicture(await inTurn(() => redrawn.toBuffer()).catch(refuseDamaged));
}
