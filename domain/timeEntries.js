import Big from 'big.js';
import { toMoney } from './decimal.js';

const minuteOfDay = (clockTime) => Number(clockTime.slice(0, 2)) * 60 + Number(clockTime.slice(3));

export const spanMinutes = ({ start, end }) => minuteOfDay(end) - minuteOfDay(start);

export const workedMinutes = (entry) => spanMinutes(entry) - entry.break_min;

/** Entries that only touch do not overlap. */
export const entriesOverlap = (one, other) =>
  one.date === other.date && one.start < other.end && other.start < one.end;

/** Decimal hours, for display. Pay is worked out from the minutes. */
export const toHours = (minutes) => Big(minutes).div(60).round(2, Big.roundHalfUp).toFixed();

export const payFor = (minutes, hourlyRate) => toMoney(Big(minutes).times(hourlyRate).div(60));
