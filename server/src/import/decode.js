import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { FileProblem } from './fileProblem.js';

const WESTERN = 'windows-1252';
const CANDIDATES = [
  ...['ascii', 'utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', WESTERN],
  ...['windows-1250', 'windows-1251', 'windows-1253', 'windows-1254', 'windows-1257'],
];

// How many times likelier than Western another code page must be. On lists of names, Western text
// gives 1 at most, Polish and Czech 1.2 to 2.5, and Russian and Greek 4 or more.
const WORTH_ASKING = 1.1;
const CERTAIN = 4;

/** Stops with a word that the two code pages read differently, if there is one. */
const askIfTheyDiffer = (bytes, encoding) => {
  const [western, other] = [WESTERN, encoding].map((name) => iconv.decode(bytes, name));
  if (western === other) return;
  // Both have one byte for each letter, so positions agree.
  let at = 0;
  while (western[at] === other[at]) at += 1;
  const [before] = /[^\s,;"]*$/.exec(western.slice(Math.max(0, at - 20), at));
  const word = (text) => before + /^.[^\s,;"]*/s.exec(text.slice(at, at + 20))[0];
  throw new FileProblem('ambiguous_encoding', {
    western: word(western),
    other: word(other),
    encoding,
  });
};

const detect = (bytes) => {
  const options = { includeEncodings: CANDIDATES, maxBytes: bytes.length + 1 };
  const ranking = chardet
    .detectAll(bytes, { ...options, ignoreThreshold: true })
    .map(({ encoding, confidence }) => ({ name: encoding?.toLowerCase(), confidence }));
  const [{ name, confidence }] = ranking;
  if (!name) throw new FileProblem('not_csv');
  if (!name.startsWith('windows')) return name.startsWith('utf-16') ? name : 'utf-8';

  const lead = confidence / (ranking.find((guess) => guess.name === WESTERN)?.confidence ?? 0);
  if (lead >= CERTAIN) return name;
  if (lead >= WORTH_ASKING) askIfTheyDiffer(bytes, name);
  return WESTERN;
};

/** A file's `text`, and the `encoding` that it was read in. */
export const decode = (bytes, encoding = detect(bytes)) => ({
  encoding,
  text: iconv.decode(bytes, encoding),
});
