import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { FileProblem } from './fileProblem.js';

const EVERYWHERE = [
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'ascii',
  'windows-1252',
];

// A list of names is too little text to tell these from Western European: Muñoz reads as Muńoz, and
// Aýna as Aına. So each counts only for a company whose time zone is of a city where Windows uses it.
const REGIONAL = {
  'windows-1250':
    'Belgrade Bratislava Bucharest Budapest Chisinau Ljubljana Podgorica Prague Sarajevo Tirane Warsaw Zagreb',
  'windows-1251': 'Almaty Belgrade Bishkek Chisinau Kiev Kyiv Minsk Moscow Skopje Sofia',
  'windows-1253': 'Athens Famagusta Nicosia',
  'windows-1254': 'Baku Istanbul',
  'windows-1257': 'Riga Tallinn Vilnius',
};

const usualIn = (timeZone) => {
  const city = timeZone.split('/').at(-1);
  const local = Object.keys(REGIONAL).filter((name) => REGIONAL[name].split(' ').includes(city));
  return [...EVERYWHERE, ...local];
};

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
