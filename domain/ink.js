// Anything fainter, out of 255, is an edge or a smudge and does not count as ink.
const FAINTEST_INK = 64;
const LIGHTEST_INK_GREY = 255 - FAINTEST_INK;
const BACKGROUND_SAMPLES = 257;
// Even steps would all land in one column of an image whose height is a multiple of their number.
const SAMPLE_STEP = (Math.sqrt(5) - 1) / 2;

/** The position of a pixel that has the image's commonest colour. */
const findBackground = (pixels) => {
  const counts = new Map();
  let commonest = 0;
  for (let sample = 0; sample < BACKGROUND_SAMPLES; sample += 1) {
    const at = Math.floor(((sample * SAMPLE_STEP) % 1) * pixels.length);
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

const longestRun = (marks) => {
  let longest = 0;
  let run = 0;
  for (const mark of marks) {
    run = mark ? run + 1 : 0;
    longest = Math.max(longest, run);
  }
  return longest;
};

const cropped = (grey, columns, rows) => {
  const [left, top] = [columns.indexOf(1), rows.indexOf(1)];
  const [width, height] = [columns.lastIndexOf(1) - left + 1, rows.lastIndexOf(1) - top + 1];
  for (let row = 0; row < height; row += 1) {
    const start = (top + row) * columns.length + left;
    grey.copyWithin(row * width, start, start + width);
  }
  return { width, height, data: grey.subarray(0, width * height) };
};

// A dot of any size measures 2.5 thicknesses, and two whose rows meet twice that.
const SHORTEST_STROKE_IN_THICKNESSES = 6;
const WIDEST_TAP_SHARE = 1 / 4;

/** A signature reaches some way, and holds a stroke much longer than it is thick. Taps do not. */
const isSignature = ({ columns, rows, thickness }, width) =>
  countMarked(columns) + countMarked(rows) >= Math.max(40, width / 10) &&
  Math.max(longestRun(columns), longestRun(rows)) >=
    Math.min(thickness * SHORTEST_STROKE_IN_THICKNESSES, width * WIDEST_TAP_SHARE);

/**
 * Separates a signature from its paper in RGBA pixels, whatever their colours. Gives the ink as
 * a cropped image, grey on white, or null if it is blank or only taps. The pad and the server
 * both ask this, so a signature taken offline is never refused once the customer has gone.
 */
export const findSignatureInk = (rgba, { width, height }) => {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, width * height);
  const background = findBackground(pixels);
  const paper = pixels[background];
  const grey = new Uint8Array(pixels.length).fill(255);
  const columns = new Uint8Array(width);
  const rows = new Uint8Array(height);
  let area = 0;
  let edges = 0;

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
      area += 1;
      if (at === 0 || grey[at - 1] > LIGHTEST_INK_GREY) edges += 1;
      if (at < width || grey[at - width] > LIGHTEST_INK_GREY) edges += 1;
    }
  }

  if (!isSignature({ columns, rows, thickness: area / edges }, width)) return null;
  return cropped(grey, columns, rows);
};
