import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { FileProblem } from './fileProblem.js';

const EVERYWHERE = [
  ...['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', 'ascii'],
  ...['windows-1251', 'windows-1252', 'windows-1253'],
];

// A list of names is too little text to tell these from Western European: Muñoz reads as Muńoz, and
// Aýna as Aına. So each counts only for a company in a time zone where Windows saves in it.
const REGIONAL = {
  'windows-1250':
    /^Europe\/(Belgrade|Bratislava|Bucharest|Budapest|Chisinau|Ljubljana|Podgorica|Prague|Sarajevo|Tirane|Warsaw|Zagreb)$/,
  'windows-1254': /\/(Baku|Istanbul)$/,
  'windows-1257': /^Europe\/(Riga|Tallinn|Vilnius)$/,
};

const usualIn = (timeZone) => [
  ...EVERYWHERE,
  ...Object.keys(REGIONAL).filter((name) => REGIONAL[name].test(timeZone)),
];

const detect = (bytes, timeZone) =>
  chardet
    .detect(bytes, { includeEncodings: usualIn(timeZone), maxBytes: bytes.length + 1 })
    .encoding?.toLowerCase()
    .replace(/^(ascii|utf-8-sig)$/, 'utf-8');

/** A file's `text`, and the `encoding` that it was read in. */
export const decode = (bytes, timeZone, encoding = detect(bytes, timeZone)) => {
  if (!encoding) throw new FileProblem('not_csv');
  return { encoding, text: iconv.decode(bytes, encoding) };
};
