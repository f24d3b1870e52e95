import type { PictureExport, PictureFile } from './adapters';

async function download({ uri, name }: PictureFile): Promise<'downloaded'> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return 'downloaded';
}

export const pictureExport: PictureExport = {
  save: download,
  async share(picture) {
    const files = [new File([await (await fetch(picture.uri)).blob()], picture.name, { type: picture.mediaType })];
    // Many desktop browsers have no share sheet.
    if (!navigator.canShare?.({ files })) return download(picture);
    await navigator.share({ files }).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
    return 'shared';
  },
};
