// Anything fainter, out of 255, is an edge or a smudge and does not count as ink.
const FAINTEST_INK = 64;
const BACKGROUND_SAMPLES = 257;

/** The position of a pixel that has the image's commonest colour. */
const findBackground = (pixels) => {
  const counts = new Map();
  let commonest = 0;
  for (let sample = 0; sample < BACKGROUND_SAMPLES; sample += 1) {
    const at = Math.floor((sample * pixels.length) / BACKGROUND_SAMPLES);
    counts.set(pixels[at], (counts.get(pixels[at]) ?? 0) + 1);
    if (counts.get(pixels[at]) > counts.get(pixels[commonest])) commonest = at;
  }
  return commonest;
};

/** How far a pixel stands out, 0 to 255: by colour on solid paper, by opacity on clear. */
const contrast = (rgba, at, paper) => {
  const colour = Math.max(
    Math.abs(rgba[at] - rgba[paper]),
    Math.abs(rgba[at + 1] - rgba[paper + 1]),
    Math.abs(rgba[at + 2] - rgba[paper + 2]),
  );
  const opacity = (rgba[at + 3] * rgba[paper + 3]) / (255 * 255);
  return Math.max(colour * opacity, rgba[at + 3] - rgba[paper + 3]);
};

// Nearly every pixel is bare paper, so skipping it has a tight loop of its own.
const nextMark = (pixels, paper, from) => {
  const end = pixels.length;
  let at = from;
  while (at < end && pixels[at] === paper) at += 1;
  return at;
};

const countMarked = (marks) => marks.reduce((count, mark) => count + mark, 0);

/**
 * Separates ink from paper in RGBA pixels, whatever their colours. Gives the image as `grey` on
 * white, the number of `columns` and `rows` that hold ink, and the ink's `bounds`.
 */
export const findInk = (rgba, { width, height }) => {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  const background = findBackground(pixels);
  const paper = pixels[background];
  const grey = Buffer.alloc(pixels.length, 255);
  const columns = new Uint8Array(width);
  const rows = new Uint8Array(height);

  for (
    let at = nextMark(pixels, paper, 0);
    at < pixels.length;
    at = nextMark(pixels, paper, at + 1)
  ) {
    const strength = contrast(rgba, at * 4, background * 4);
    grey[at] = 255 - strength;
    if (strength >= FAINTEST_INK) {
      columns[at % width] = 1;
      rows[Math.floor(at / width)] = 1;
    }
  }

  const left = columns.indexOf(1);
  const top = rows.indexOf(1);
  return {
    grey,
    columns: countMarked(columns),
    rows: countMarked(rows),
    bounds: {
      left,
      top,
      width: columns.lastIndexOf(1) - left + 1,
      height: rows.lastIndexOf(1) - top + 1,
    },
  };
};
