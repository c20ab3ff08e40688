// The characters that the PDFs' font has in both its weights, less the right-to-left scripts, whose
// words would come out in the wrong order. A test holds this list to the font.
const PRINTABLE_RANGES = [
  '\\n\\u0020-\\u007e\\u00a0-\\u00ac\\u00ae-\\u02e9\\u0300-\\u034f',
  // Greek and Cyrillic
  '\\u0370-\\u0377\\u037a-\\u037f\\u0384-\\u038a\\u038c\\u038e-\\u03a1\\u03a3-\\u0525',
  // Armenian and Georgian
  '\\u0531-\\u0556\\u0559-\\u055f\\u0561-\\u0587\\u0589\\u058a\\u10a0-\\u10c5\\u10d0-\\u10fc',
  // Latin with further accents, Vietnamese among them
  '\\u1e00-\\u1efb',
  // Punctuation, superscripts, subscripts and currencies
  '\\u2000-\\u200a\\u2010-\\u2027\\u202f-\\u205f\\u2070\\u2071\\u2074-\\u208e\\u20a0-\\u20b5\\u20b8-\\u20ba\\u20bd',
  // Units, fractions, arrows, mathematics, shapes and ticks
  '\\u2100-\\u2109\\u210b-\\u2134\\u2150-\\u2185\\u2190-\\u2311\\u2460-\\u2469\\u2500-\\u269c\\u26a0\\u26a1\\u2713-\\u2718',
  // Stars, snowflakes and heavy arrows
  '\\u2729-\\u274b\\u2794\\u2798-\\u27af',
];

// eslint-disable-next-line no-misleading-character-class -- accents are matched on their own
const UNPRINTABLE = new RegExp(`[^${PRINTABLE_RANGES.join('')}]`, 'u');

export const firstUnprintable = (text) => UNPRINTABLE.exec(text)?.[0];
