import { isCalendarDate } from '../../../domain/calendar.js';
import { LANGUAGES } from '../../../domain/languages.js';

const TIME_OF_DAY = /[ t,]\s?\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s?([ap]m|z|[+-]\d\d:?\d\d)?$/;
const YEAR_FIRST = /^(\d{4})([-/.]?)(\d\d?)\2(\d\d?)$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)\2 ?(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME =
  /^(?<day>\d\d?)(st|nd|rd|th)?[-/. ]*(de )?(?<name>\p{L}{3,})[-/., ]*(del? )?(?<year>\d{4}|\d\d)$/u;
const NAME_THEN_DAY = /^(?<name>\p{L}{3,})[. ]+(?<day>\d\d?)(st|nd|rd|th)?[, ]+(?<year>\d{4})$/u;

const MONTH_NAMES = LANGUAGES.flatMap((language) => {
  const { format } = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => format(Date.UTC(2000, month)).toLowerCase());
});

// As spreadsheets read two digits.
const wholeYear = (year) => (year.length === 4 ? year : `${year < 50 ? 20 : 19}${year}`);

const dateOf = (year, month, day) => {
  const date = [wholeYear(year), ...[month, day].map((n) => `${n}`.padStart(2, '0'))].join('-');
  return isCalendarDate(date) ? date : undefined;
};

const withMonthName = ({ day, name, year }) =>
  dateOf(year, (MONTH_NAMES.findIndex((month) => month.startsWith(name)) % 12) + 1, day);

/** What a cell can mean: a `sure` date, or one for each order of day and month that is real. */
const readings = (typed) => {
  const text = typed.toLowerCase().replace(TIME_OF_DAY, '').trim();
  const named = DAY_THEN_NAME.exec(text) ?? NAME_THEN_DAY.exec(text);
  if (named) return { sure: withMonthName(named.groups) };
  const iso = YEAR_FIRST.exec(text);
  if (iso) return { sure: (iso[2] || text.length === 8) && dateOf(iso[1], iso[3], iso[4]) };
  const [, first, separator, second, year] = YEAR_LAST.exec(text) ?? [];
  // 24-03-15 could also begin with its year.
  if (!year || (separator === '-' && year.length === 2)) return {};
  // Nobody who writes dates with points puts the month first.
  if (separator === '.') return { sure: dateOf(year, second, first) };
  return { dmy: dateOf(year, second, first), mdy: dateOf(year, first, second) };
};

/** The order that a cell proves: 25/03/2024 can only be `dmy`. */
export const provenDateOrder = (text) => {
  const { dmy, mdy } = readings(text);
  if (dmy && !mdy) return 'dmy';
  return mdy && !dmy ? 'mdy' : undefined;
};

/** Reads a date as spreadsheets write it. Gives `{ value }`, or `{ problem, params }`. */
export const parseTypedDate = (text, order) => {
  const { sure, ...byOrder } = readings(text);
  const possible = [...new Set(order ? [byOrder[order]] : Object.values(byOrder))].filter(Boolean);
  if (possible.length === 2) return { problem: 'ambiguous_date', params: { text, ...byOrder } };
  const value = sure || possible[0];
  return value ? { value } : { problem: 'not_a_date' };
};
