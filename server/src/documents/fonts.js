import { createRequire } from 'node:module';
import { openSync } from 'fontkit';

const { resolve } = createRequire(import.meta.url);
const open = (name) => openSync(resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));

/** Parsed once and shared by every document, which embeds only the glyphs that it uses. */
export const FONTS = {
  regular: open('DejaVuSansCondensed'),
  bold: open('DejaVuSansCondensed-Bold'),
};
