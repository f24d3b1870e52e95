/** A stored file has its bytes and, if it is a picture, a thumbnail. The two live and go together. */
export const VARIANTS = ['file', 'thumbnail'] as const;
export type Variant = (typeof VARIANTS)[number];

/** What a reader asks for. */
export interface FileRef {
  fileId: string;
  /** The default is the file itself. */
  variant?: Variant;
  /** The media type to answer with. */
  type: string;
}

/** The same in every store, so a folder can be copied to a bucket as it is. */
export function keyOf(fileId: string, variant: Variant = 'file'): string {
  return `${fileId.slice(0, 2)}/${fileId}.${variant}`;
}
