import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { firstUnprintable } from '../../../domain/printable.js';

// Windows-1252, which is all that PDF's built-in fonts can be asked for.
const BEYOND_WESTERN = /[^\n -~\u00a0-\u00ff€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]/u;

const HELVETICA = {
  regular: 'Helvetica',
  bold: 'Helvetica-Bold',
  canPrint: (text) => !BEYOND_WESTERN.test(text),
};

const { resolve } = createRequire(import.meta.url);

const SHAPED_WORDS = 1000;

/** Shaping is most of the cost of an embedded font, and documents share most of their words. */
const withShapedWordsKept = (font) => {
  const shape = font.layout.bind(font);
  const runs = new LRUCache({ max: SHAPED_WORDS, memoMethod: (word) => shape(word) });
  font.layout = (word) => {
    const run = runs.memo(word);
    // pdfkit scales the positions in place.
    const positions = run.positions.map((position) => ({ ...position }));
    return Object.create(run, { positions: { value: positions } });
  };
  return font;
};

const open = (name) => withShapedWordsKept(openSync(resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`)));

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
