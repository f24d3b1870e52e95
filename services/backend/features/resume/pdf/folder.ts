import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The designs and their fonts. The build copies this folder to stand beside the bundle too. */
export const TYPST_FOLDER = fileURLToPath(new URL('typst', import.meta.url));
export const FONT_FOLDER = join(TYPST_FOLDER, 'fonts');
