import assert from 'node:assert/strict';
import { PAGE } from '../../src/documents/look.js';

const overlap = (one, other) =>
  one.left < other.right - 0.1 &&
  other.left < one.right - 0.1 &&
  one.top < other.bottom &&
  other.top < one.bottom;

/** No text of the pages stands in a margin or on top of other text. */
export const assertLegible = (pages) => {
  for (const { pieces } of pages) {
    pieces.forEach((piece, index) => {
      const isInside =
        piece.left >= PAGE.left - 1 &&
        piece.right <= PAGE.right + 1 &&
        piece.top >= PAGE.top - 1 &&
        piece.bottom <= PAGE.height - 30;
      assert.ok(isInside, `"${piece.text}" is in a margin`);
      const covered = pieces.slice(index + 1).find((other) => overlap(piece, other));
      assert.ok(!covered, `"${piece.text}" overprints "${covered?.text}"`);
    });
  }
};
