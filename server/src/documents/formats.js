import { wallClock } from '../../../domain/calendar.js';
import { MONEY_PLACES, QUANTITY_PLACES } from '../../../domain/decimal.js';
import { WORDS } from './words.js';

// Intl formats decimal strings exactly, so no amount passes through a float.
const createFormats = ({ locale, percentSign }) => {
  const number = (minimumFractionDigits, maximumFractionDigits) =>
    new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits }).format;
  const calendar = (options) => {
    const { format } = new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return (text) => format(new Date(text));
  };
  const quantity = number(0, QUANTITY_PLACES);
  return {
    money: number(MONEY_PLACES, MONEY_PLACES),
    rate: number(MONEY_PLACES, QUANTITY_PLACES),
    quantity,
    percent: (value) => quantity(value) + percentSign,
    date: calendar({ dateStyle: 'medium' }),
    month: calendar({ month: 'long', year: 'numeric' }),
  };
};

// A formatter costs far more to make than to use.
const formatsByLanguage = {};

/** How a company's documents write numbers, dates and instants. */
export const formatsFor = ({ language, time_zone }) => {
  const formats = (formatsByLanguage[language] ??= createFormats(WORDS[language]));
  const moment = (instant) => {
    const { date, time } = wallClock(time_zone, instant);
    return `${formats.date(date)}, ${time}`;
  };
  return { ...formats, moment };
};
