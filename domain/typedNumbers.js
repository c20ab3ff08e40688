import Big from 'big.js';

const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS_OR_DECIMALS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

const withPoint = (text) => Big(text.replace(',', '.').replace('+', '')).toFixed();

/**
 * Reads a number as people type it: `1,5`, `1.5`, `1.234,50` or `1 234.50`. Gives `{ value }`, or
 * `{ problem, params }` with a field problem's code. `1,500` could mean two things, and is read only
 * where the `decimalMark` is known.
 */
export const parseTypedNumber = (typed, decimalMark) => {
  const text = typed.trim().replace('−', '-');
  if (THOUSANDS_OR_DECIMALS.test(text)) {
    const whole = withPoint(text.replace(/[.,]/, ''));
    if (decimalMark) return { value: text.includes(decimalMark) ? withPoint(text) : whole };
    return { problem: 'ambiguous_number', params: { text, whole, fraction: `${text}0` } };
  }
  if (PLAIN.test(text)) return { value: withPoint(text) };
  const [, groups, , decimals = '0'] = GROUPED.exec(text) ?? [];
  if (groups) return { value: withPoint(`${groups.replace(/[^\d-]/g, '')}.${decimals}`) };
  return { problem: 'not_a_number' };
};

/** A stored decimal as a form shows it, spelled so that `parseTypedNumber` reads it back. */
export const toTypedNumber = (value, decimalMark = '.') =>
  (THOUSANDS_OR_DECIMALS.test(value) ? `${value}0` : value).replace('.', decimalMark);
