import { DAY_MS } from '../../domain/calendar.js';

/** An instant in the stored form, which sorts as text. Negative days lie in the past. */
export const daysFromNow = (days) => new Date(Date.now() + days * DAY_MS).toISOString();

/** A phone's own account of when something happened, kept between `earliest` and now. */
export const plausibleInstant = (claimed, earliest, now) => {
  const time = Math.max(Date.parse(claimed ?? now), Date.parse(earliest));
  return new Date(Math.min(time, Date.parse(now))).toISOString();
};
