import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

/** About 170 dots an inch, which stays sharp when a phone enlarges the page to read it. */
const WIDTH = 1400;

const pdfium = await PDFiumLibrary.init();
sharp.cache(false);

export async function pagePicture(pdf: Buffer, pageNumber: number): Promise<Buffer> {
  const document = await pdfium.loadDocument(pdf);
  try {
    const page = document.getPage(pageNumber - 1);
    const scale = WIDTH / page.getOriginalSize().originalWidth;
    const { data, width, height } = await page.render({ scale, render: 'bitmap' });
    return await sharp(data, { raw: { width, height, channels: 4 } })
      .removeAlpha()
      .webp({ lossless: true, effort: 1 })
      .toBuffer();
  } finally {
    document.destroy();
  }
}
