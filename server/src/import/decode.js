import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { FileProblem } from './fileProblem.js';

// Lists of names are too little text to tell the Latin code pages apart: with all of them allowed,
// Muñoz reads as Muńoz. The others are for the `encoding` setting.
const DETECTED = [
  ...['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be'],
  ...['windows-1252', 'windows-1251', 'windows-1253', 'ascii'],
];

const detect = (bytes) =>
  chardet
    .detect(bytes, { includeEncodings: DETECTED, maxBytes: bytes.length + 1 })
    .encoding?.toLowerCase()
    .replace(/^(ascii|utf-8-sig)$/, 'utf-8');

/** A file's `text`, and the `encoding` that it was read in. */
export const decode = (bytes, encoding = detect(bytes)) => {
  if (!encoding) throw new FileProblem('not_csv');
  return { encoding, text: iconv.decode(bytes, encoding) };
};
