import { COLOURS, GUTTER, PAGE, STYLES, TEXT_WIDTH } from './look.js';
import { Sheet } from './Sheet.js';
import { typefaceFor } from './typefaces.js';
import { WORDS } from './words.js';

export const FULL_WIDTH = { x: PAGE.left, width: TEXT_WIDTH };

const TITLE_WIDTH = 175;
const SENDER = { x: PAGE.left, width: TEXT_WIDTH - TITLE_WIDTH - GUTTER };
const TITLE = { x: PAGE.right - TITLE_WIDTH, width: TITLE_WIDTH, align: 'right' };
const FOOTER_TOP = PAGE.bottom + 18;

export const labelled = (label, value) => value && `${label}: ${value}`;

export const heading = (text) => [text.toUpperCase(), STYLES.heading];

export const hairline = (sheet, box = FULL_WIDTH, top = sheet.y) =>
  sheet.fill(box, top, 0.5, COLOURS.hairline);

const writeLetterhead = (sheet, { company, title, reference, note }) => {
  const words = WORDS[company.language];
  sheet.flow([
    sheet.column(
      SENDER,
      [company.name, STYLES.company],
      [company.address, STYLES.muted],
      [labelled(words.phone, company.phone), STYLES.muted],
      [labelled(words.vatNumber, company.vat_number), STYLES.muted],
    ),
    sheet.column(TITLE, [title, STYLES.title], [reference, STYLES.reference], [note, STYLES.muted]),
  ]);
  sheet.fill(FULL_WIDTH, sheet.y + 10, 1.5, COLOURS.navy);
  sheet.y += 24;
};

/**
 * A document on the company's stationery: the letterhead, what `writeBody(sheet)` adds, and on every
 * page the disclaimer, the reference and the page number. `content` holds the text that will be printed.
 */
export const onStationery = (details, writeBody) => {
  const { company, content, title, reference, disclaimer, createdAt } = details;
  const sheet = new Sheet({
    typeface: typefaceFor([company, content]),
    title: `${title} ${reference}`,
    author: company.name,
    language: company.language,
    createdAt,
  });
  writeLetterhead(sheet, details);
  writeBody(sheet);
  return sheet.finish((number, count) => {
    const place = `${reference}  ·  ${WORDS[company.language].page(number, count)}`;
    hairline(sheet, FULL_WIDTH, FOOTER_TOP - 4);
    sheet.write(disclaimer, STYLES.footnote, FULL_WIDTH, FOOTER_TOP);
    sheet.write(place, STYLES.footnote, TITLE, FOOTER_TOP);
  });
};
