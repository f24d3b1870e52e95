import sharp from 'sharp';

export function smallPicture(format = 'jpeg') {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 96, height: 96, channels: 3, background: 'teal', noise } })
    .toFormat(format)
    .toBuffer();
}

/** A teal square in the middle of a PNG that is otherwise clear. */
export function transparentPicture() {
  const clear = { r: 0, g: 0, b: 0, alpha: 0 };
  return sharp({ create: { width: 48, height: 48, channels: 4, background: 'teal' } })
    .extend({ top: 24, bottom: 24, left: 24, right: 24, background: clear })
    .png()
    .toBuffer();
}
