// SQLite's search index holds these pieces of each word, so they are a stored format. Pieces of three
// letters find any short word. They are too common to find a long one quickly, which takes five.
const LENGTHS = [3, 5];

const PIECE_AT_EACH_LETTER = Object.fromEntries(
  LENGTHS.map((length) => [length, new RegExp(`(?=(\\S{${length}})|).`, 'gu')]),
);

const piecesOf = (text, length) => text.replace(PIECE_AT_EACH_LETTER[length], '$1 ');

/** All the pieces of a folded text, between spaces. */
export const indexedGrams = (text) => LENGTHS.map((length) => piecesOf(text, length)).join('');

/** A few pieces that cover a word, and so are in every text that holds it. A short word has none. */
export const soughtGrams = (word) => {
  const length = LENGTHS.findLast((each) => each <= [...word].length);
  if (!length) return [];
  return piecesOf(word, length)
    .trim()
    .split(' ')
    .filter((_, at, all) => at % (length - 1) === 0 || at === all.length - 1);
};
