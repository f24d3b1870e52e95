import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

/** About 170 dots an inch, which stays sharp when a phone enlarges the page to read it. */
const WIDTH = 1400;

export interface PagePicture {
  webp: Buffer;
  width: number;
  height: number;
}

const pdfium = await PDFiumLibrary.init();
sharp.cache(false);

export async function pagePicture(pdf: Buffer, pageNumber: number): Promise<PagePicture> {
  const document = await pdfium.loadDocument(pdf);
  try {
    const page = document.getPage(pageNumber - 1);
    const scale = WIDTH / page.getOriginalSize().originalWidth;
    const { data, width, height } = await page.render({ scale, render: 'bitmap' });
    const webp = await sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .webp({ lossless: true, effort: 1 })
      .toBuffer();
    return { webp, width, height };
  } finally {
    document.destroy();
  }
}
