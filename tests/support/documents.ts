import JSZip from 'jszip';

const WORD = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
const TYPES = `<?xml version="1.0"?><Types xmlns="http://schemas.openxmlformats.org/package/2006/content-types">
  <Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>`;

const paragraphs = (texts) =>
  texts.map((text) => `<w:p><w:r><w:t>${text.replaceAll('\n', '</w:t><w:br/><w:t>')}</w:t></w:r></w:p>`).join('');

export function docxOf(body, header = []) {
  return new JSZip()
    .file('[Content_Types].xml', TYPES)
    .file('word/document.xml', `<w:document ${WORD}><w:body>${paragraphs(body)}</w:body></w:document>`)
    .file('word/header1.xml', `<w:hdr ${WORD}>${paragraphs(header)}</w:hdr>`)
    .generateAsync({ type: 'nodebuffer', compression: 'DEFLATE' });
}

/** A PDF with one line of text, or none, on each page. Readers rebuild the index that it lacks. */
export function pdfOf(pages, { locked = false } = {}) {
  const font = '<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>';
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    `<</Type/Pages/Count ${pages.length}/Kids[${pages.map((_, page) => `${3 + 2 * page} 0 R`).join(' ')}]>>`,
    ...pages.flatMap((text, page) => {
      const drawing = `BT /F 9 Tf 20 700 Td (${text}) Tj ET`;
      return [
        `<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Resources${font}/Contents ${4 + 2 * page} 0 R>>`,
        `<</Length ${drawing.length}>>stream\n${drawing}\nendstream`,
      ];
    }),
  ];
  const key = `<${'ab'.repeat(32)}>`;
  const lock = locked ? `/Encrypt<</Filter/Standard/V 1/R 2/P -4/O${key}/U${key}>>/ID[<00><00>]` : '';
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(`%PDF-1.4\n${body}trailer<</Root 1 0 R${lock}>>\n%%EOF`);
}
