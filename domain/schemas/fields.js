import Big from 'big.js';
import { mixed } from 'yup';
import { isCalendarDate, isTimeZone } from '../calendar.js';
import { decimalPlaces, MONEY_PLACES, QUANTITY_PLACES } from '../decimal.js';
import { LIMITS } from '../limits.js';
import { firstUnprintable } from '../printable.js';
import { fieldProblem } from '../problems.js';

// Fields build on `mixed`, because yup's own types cast too freely: "1 2" to 12, 31 February to
// 3 March. Each gives its JSON Schema for the API reference.

/** `tidy` sees only text, and `check` gives a field problem or nothing. */
const field = (jsonSchema, check, tidy = (value) => value.trim()) =>
  mixed()
    .nonNullable(() => fieldProblem('required'))
    .meta({ jsonSchema })
    .transform((value) => (typeof value === 'string' ? tidy(value) : value))
    .test({
      skipAbsent: true,
      test: (value, context) => {
        const problem = check(value);
        return !problem || context.createError({ message: () => problem });
      },
    });

const formatted = (jsonSchema, code, isValid, tidy) =>
  field(
    { type: 'string', ...jsonSchema },
    (value) => !(typeof value === 'string' && isValid(value)) && fieldProblem(code),
    tidy,
  );

const blankAs = (replacement) => (value) => (value === '' ? replacement : value);

/** May be left out of a change, but never emptied. */
export const filled = (schema) => schema.transform(blankAs(null));

export const required = (schema) => filled(schema).defined(() => fieldProblem('required'));

/** May be left out, or emptied with `null` or a blank. */
export const optional = (schema) => filled(schema).nullable();

/** Text that may be left out, and is `''` when emptied. */
export const blankable = (schema) => schema.transform((value) => value ?? '');

/** May be left out, and `null` or a blank says the same. */
export const omissible = (schema) => filled(schema).transform((value) => value ?? undefined);

const lengthProblem = (value, max, min = 0) => {
  if (typeof value !== 'string') return fieldProblem('not_text');
  if (value.length > max) return fieldProblem('too_long', { max });
  return value.length < min && fieldProblem('too_short', { min });
};

const CONTROL_CHARACTER = /[^\P{Cc}\n]|\p{Cs}/u;
// Pasted text brings soft hyphens, zero-width spaces and direction marks that nobody can see.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]|\ufe0f/g;

/** `printed` text reaches a PDF, so it takes only what the PDF's font can show. */
export const text = (maxLength, { printed = false, multiline = false } = {}) =>
  field(
    { type: 'string', maxLength },
    (value) => {
      const problem = lengthProblem(value, maxLength);
      if (problem) return problem;
      if (CONTROL_CHARACTER.test(value)) return fieldProblem('control_character');
      const character = printed && firstUnprintable(value);
      return character && fieldProblem('unprintable', { character });
    },
    (value) =>
      value
        .replace(INVISIBLE, '')
        .normalize('NFC')
        .replace(/\r\n|[\r\n\u2028\u2029]/g, multiline ? '\n' : ' ')
        .replaceAll('\t', ' ')
        .trim(),
  );

export const name = () => text(LIMITS.nameLength, { printed: true });

export const address = () => text(LIMITS.addressLength, { printed: true, multiline: true });

export const note = ({ printed = false } = {}) =>
  text(LIMITS.noteLength, { printed, multiline: true });

export const password = (minLength = 0) =>
  field(
    { type: 'string', format: 'password', minLength, maxLength: LIMITS.passwordLength },
    (value) => lengthProblem(value, LIMITS.passwordLength, minLength),
    (value) => value.normalize('NFC'),
  );

const DECIMAL = /^-?\d{1,30}(\.\d{1,30})?$/;

/** Takes a string or a number, and gives a string without trailing zeros. */
const decimal = ({ places, min, max, zero }) =>
  field(
    { type: 'string', format: 'decimal', description: `${min} to ${max}, ${places} decimals` },
    (value) => {
      if (typeof value !== 'string' || !DECIMAL.test(value)) return fieldProblem('not_a_number');
      if (zero && Big(value).lte(0) && (min === '0' || Big(value).eq(0))) return fieldProblem(zero);
      if (Big(value).lt(min)) return fieldProblem('too_small', { min });
      if (Big(value).gt(max)) return fieldProblem('too_big', { max });
      return decimalPlaces(value) > places && fieldProblem('too_many_decimals', { places });
    },
  )
    .transform((value) =>
      Number.isFinite(value) || (typeof value === 'string' && DECIMAL.test(value))
        ? Big(value).plus(0).toFixed()
        : value,
    )
    .meta({ isDecimal: true });

export const price = () => decimal({ places: MONEY_PLACES, min: '0', max: LIMITS.price });

export const kmRate = () => decimal({ places: QUANTITY_PLACES, min: '0', max: LIMITS.quantity });

export const percentage = () => decimal({ places: QUANTITY_PLACES, min: '0', max: '100' });

export const lineQuantity = () =>
  decimal({ places: QUANTITY_PLACES, min: '0', max: LIMITS.quantity, zero: 'not_positive' });

export const stockLevel = () =>
  decimal({ places: QUANTITY_PLACES, min: '0', max: LIMITS.stockQuantity });

export const stockDelta = () =>
  decimal({
    places: QUANTITY_PLACES,
    min: `-${LIMITS.stockQuantity}`,
    max: LIMITS.stockQuantity,
    zero: 'zero',
  });

export const wholeNumber = (min, max) =>
  field(
    { type: 'integer', minimum: min, maximum: max },
    (value) => {
      if (!Number.isInteger(value)) return fieldProblem('not_a_whole_number');
      if (value < min) return fieldProblem('too_small', { min });
      return value > max && fieldProblem('too_big', { max });
    },
    (value) => (/^\s*-?\d+\s*$/.test(value) ? Number(value) : value.trim()),
  );

export const flag = () =>
  field(
    { type: 'boolean' },
    (value) => typeof value !== 'boolean' && fieldProblem('not_a_boolean'),
    (value) => (value === 'true' || value === 'false' ? value === 'true' : value),
  );

const lowerCase = (value) => value.trim().toLowerCase();

export const choice = (choices) =>
  field(
    { type: 'string', enum: choices },
    (value) =>
      !choices.includes(value) && fieldProblem('not_a_choice', { choices: choices.join(', ') }),
    lowerCase,
  );

export const isId = (value) =>
  typeof value === 'string' && /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(value);

export const id = () => formatted({ format: 'uuid' }, 'not_an_id', isId, lowerCase);

export const idList = (max) =>
  field(
    { type: 'array', items: { type: 'string', format: 'uuid' }, minItems: 1, maxItems: max },
    (value) =>
      !(Array.isArray(value) && value.length > 0 && value.length <= max && value.every(isId)) &&
      fieldProblem('not_an_id_list', { max }),
    (value) => value && value.split(','),
  );

export const email = () =>
  formatted(
    { format: 'email' },
    'not_an_email',
    (value) =>
      value.length <= 254 && /^[^\s@,;<>\p{C}]+@[^\s@,;<>\p{C}]+\.[\p{L}\d-]+$/u.test(value),
    (value) => lowerCase(value).normalize('NFC'),
  );

const isSupportedDate = (value) =>
  isCalendarDate(value) && value >= LIMITS.firstDate && value <= LIMITS.lastDate;

export const date = () => formatted({ format: 'date' }, 'not_a_date', isSupportedDate);

export const month = () =>
  formatted({ example: '2027-03' }, 'not_a_month', (value) => isSupportedDate(`${value}-01`));

export const clockTime = () =>
  formatted({ example: '08:30' }, 'not_a_clock_time', (value) =>
    /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/.test(value),
  );

export const instant = () =>
  formatted(
    { format: 'date-time' },
    'not_an_instant',
    (value) =>
      /^\d{4}-\d\d-\d\dT[\d:.]{5,18}(Z|[+-]\d\d:\d\d)$/.test(value) &&
      isCalendarDate(value.slice(0, 10)) &&
      !Number.isNaN(Date.parse(value)),
  );

export const timeZone = () =>
  formatted({ example: 'Europe/Madrid' }, 'not_a_time_zone', isTimeZone);

export const currency = () =>
  formatted(
    { example: 'EUR' },
    'not_a_currency',
    (value) => /^[A-Z]{3}$/.test(value),
    (value) => value.trim().toUpperCase(),
  );
