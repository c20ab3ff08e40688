import { daysBetween, todayIn, wallClock } from '../../../domain/calendar.js';
import { MONEY_PLACES, QUANTITY_PLACES } from '../../../domain/decimal.js';
import { toTypedNumber } from '../../../domain/typedNumbers.js';

const NEARBY_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Writes numbers, money and dates in a locale, for a company's currency and time zone. */
export const createFormat = ({ locale, currency, timeZone, t }) => {
  const numbers = (options) => {
    const formatter = new Intl.NumberFormat(locale, options);
    return (value) => formatter.format(Number(value));
  };
  const prices = (maximumFractionDigits) =>
    numbers({
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: MONEY_PLACES,
      maximumFractionDigits,
    });
  // A date without a time is read and written in UTC, so that it never shifts.
  const dates = (options) => {
    const formatter = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (text) => formatter.format(Date.parse(text.length === 7 ? `${text}-01` : text));
  };

  const number = numbers({ maximumFractionDigits: QUANTITY_PLACES });
  const decimalMark = number(1.5).includes(',') ? ',' : '.';
  const date = dates({ day: 'numeric', month: 'short', year: 'numeric' });
  const day = dates({ weekday: 'short', day: 'numeric', month: 'short' });
  const today = () => todayIn(timeZone);

  return {
    locale,
    currency,
    money: prices(MONEY_PLACES),
    rate: prices(QUANTITY_PLACES),
    number,
    typed: (value) => toTypedNumber(String(value), decimalMark),
    date,
    day,
    /** "Today", "Tomorrow" or "Yesterday" where one fits, and otherwise the date. */
    nearDate: (text) => {
      const word = NEARBY_DAYS[daysBetween(today(), text)];
      return word ? t(`common.${word}`) : date(text);
    },
    month: dates({ month: 'long', year: 'numeric' }),
    shortMonth: dates({ month: 'short' }),
    time: (instant) => wallClock(timeZone, instant).time,
    instant: (instant) => {
      const clock = wallClock(timeZone, instant);
      return `${date(clock.date)}, ${clock.time}`;
    },
    duration: (total) => {
      const parts = { hours: Math.floor(total / 60), minutes: total % 60 };
      return t(parts.minutes ? 'common.hoursAndMinutes' : 'common.hours', parts);
    },
    today,
  };
};
