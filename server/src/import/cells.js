import { LIMITS } from '../../../domain/limits.js';
import { fieldProblem } from '../../../domain/problems.js';
import { parseTypedNumber } from '../../../domain/typedNumbers.js';
import { deviceTypeOf } from './columns.js';
import { parseTypedDate, provenDateOrder } from './typedDates.js';

const NUMBERS = ['qty', 'min_qty', 'price'];
const DATES = ['install_date', 'warranty_end'];
const CODES = ['sku', 'serial', 'phone'];
const DECIMAL_MARKS = { point: '.', comma: ',' };

// What a spreadsheet leaves of a long code that it took for a number, and of a broken formula.
const ROUNDED_CODE = /^\d([.,]\d+)?E\+\d+$/i;
const FORMULA_ERROR = /^#(N\/[AD]|[¡¿]?[\p{L}/\d]+[!?])$/u;
// What the wrong code page makes of words, and no language does.
const GARBLED_WORDS = [
  /\p{L}[¡¢£¤¥¯±¶¹¿‚ƒ†‡‰№]\p{L}|\p{L}{3}[³¹]/u, // A sign among letters: Pawe³
  /\p{Ll}[ŽŸŠŒ]/u, // A late capital: JosŽ
  /[a-z]{2}[α-џ]|[α-џ][a-z]{3}/, // Two alphabets: Muсoz
  /[À-ÿ]{4}|[øèì][áíý]|[áíý][øèì]/, // Accents that never meet: Èâàí, Dvoøák
];

const isGarbled = (text) => GARBLED_WORDS.some((pattern) => pattern.test(text));

/** The mark that a cell proves: 12,50 does, and 1,250 does not. */
const provenMark = (text) => {
  const { value } = parseTypedNumber(text);
  const [, mark, digits] = /([.,])(\d+)$/.exec(text) ?? [];
  return value && (digits?.length !== 3 || value.includes('.')) ? mark : undefined;
};

/** The one thing that the cells prove, unless they prove nothing or disagree. */
const agreed = (records, fields, prove) => {
  const texts = new Set(records.flatMap(({ values }) => fields.map((field) => values[field])));
  const proofs = new Set(
    [...texts].map((text) => text?.length <= LIMITS.nameLength && prove(text)),
  );
  const found = [...proofs].filter(Boolean);
  return found.length === 1 ? found[0] : undefined;
};

/** Takes the company's own currency off a price. Another currency is left, and so refused. */
const currencyRemover = (currency) => {
  const sign = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
  })
    .formatToParts(0)
    .find(({ type }) => type === 'currency').value;
  return (text) => text.replace(currency, '').replace(sign, '').trim();
};

/**
 * Gives a function that respells one record's cells as the API spells them, as `{ values, problems }`.
 * A number or date that could mean two things is settled by a setting, or else by the rest of the file.
 */
export const cellReader = (records, settings) => {
  const bare = currencyRemover(settings.currency);
  const mark =
    DECIMAL_MARKS[settings.decimal_mark] ??
    agreed(records, NUMBERS, (text) => provenMark(bare(text)));
  const order = settings.date_order ?? agreed(records, DATES, provenDateOrder);

  const dates = new Map();
  const readDate = (text) =>
    dates.get(text) ?? dates.set(text, parseTypedDate(text, order)).get(text);

  const read = (field, text) => {
    if (text.length > LIMITS.noteLength) return { value: text };
    if (text.includes('\ufffd') || (settings.isCodePageAssumed && isGarbled(text))) {
      return { problem: 'wrong_encoding', params: { text: text.slice(0, LIMITS.nameLength) } };
    }
    if (FORMULA_ERROR.test(text)) return { problem: 'formula_error', params: { text } };
    if (text && NUMBERS.includes(field)) return parseTypedNumber(bare(text), mark);
    if (text && DATES.includes(field)) return readDate(text);
    if (CODES.includes(field) && ROUNDED_CODE.test(text)) {
      return { problem: 'rounded_code', params: { text } };
    }
    return { value: field === 'type' ? (deviceTypeOf(text) ?? text) : text };
  };

  return (cells) => {
    const values = {};
    const problems = {};
    for (const [field, text] of Object.entries(cells)) {
      const { value = text, problem, params } = read(field, text);
      values[field] = value;
      if (problem) problems[field] = fieldProblem(problem, params);
    }
    return { values, problems };
  };
};
