import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { firstUnprintable } from '../../../domain/printable.js';

// Windows-1252, which is all that PDF's built-in fonts can be asked for.
const BEYOND_WESTERN = /[^\n -~\u00a0-\u00ff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/u;

const HELVETICA = {
  regular: 'Helvetica',
  bold: 'Helvetica-Bold',
  canPrint: (text) => !BEYOND_WESTERN.test(text),
};

const { resolve } = createRequire(import.meta.url);
const open = (name) => openSync(resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));

let dejaVu;
const openDejaVu = () => ({
  regular: open('DejaVuSansCondensed'),
  bold: open('DejaVuSansCondensed-Bold'),
  canPrint: (text) => !firstUnprintable(text),
});

/**
 * The typeface for a document about `content`. Every PDF reader has Helvetica, so a document in it
 * is half the size and several times quicker to make. One with other letters embeds DejaVu.
 */
export const typefaceFor = (content) =>
  HELVETICA.canPrint(JSON.stringify(content)) ? HELVETICA : (dejaVu ??= openDejaVu());
