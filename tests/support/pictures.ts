import sharp from 'sharp';

export function smallPicture(format = 'jpeg') {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  return sharp({ create: { width: 96, height: 96, channels: 3, background: 'teal', noise } })
    .toFormat(format)
    .toBuffer();
}
