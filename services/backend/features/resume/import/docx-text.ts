import JSZip from 'jszip';
import mammoth from 'mammoth';

interface DocxElement {
  type: string;
  value?: string;
  children?: DocxElement[];
}

/** mammoth's own plain text drops line breaks, which glues the lines of an address together. */
function textOf({ type, value, children = [] }: DocxElement): string {
  if (type === 'text') return value ?? '';
  if (type === 'tab') return '\t';
  return children.map(textOf).join('') + (type === 'paragraph' || type === 'break' ? '\n' : '');
}

async function bodyText(buffer: Buffer): Promise<string> {
  let text = '';
  const keepText = (document: DocxElement): DocxElement => {
    text = textOf(document);
    return { ...document, children: [] };
  };
  await mammoth.convertToHtml({ buffer }, { transformDocument: keepText });
  return text;
}

/** mammoth reads only a document's body, so a page header or footer is dressed up as a document of its own. */
async function marginText(docx: JSZip, part: JSZip.JSZipObject): Promise<string> {
  const xml = (await part.async('string'))
    .replace(/<w:(?:hdr|ftr)\b([^>]*?)\/?>/, '<w:document$1><w:body>')
    .replace(/<\/w:(?:hdr|ftr)>/, '');
  const alone = new JSZip().file('word/document.xml', `${xml}</w:body></w:document>`);
  const links = docx.file(`${part.name.replace('word/', 'word/_rels/')}.rels`);
  if (links) alone.file('word/_rels/document.xml.rels', await links.async('string'));
  return bodyText(await alone.generateAsync({ type: 'nodebuffer' }));
}

/** Many resumes keep the name and the ways of contact in the page header or footer, so those come first. */
export async function docxText(bytes: Buffer): Promise<string> {
  const docx = await JSZip.loadAsync(bytes);
  const parts = [...docx.file(/^word\/header\d*\.xml$/), ...docx.file(/^word\/footer\d*\.xml$/)];
  const margins = new Set(await Promise.all(parts.map((part) => marginText(docx, part))));
  return [...margins, await bodyText(bytes)].join('\n');
}
