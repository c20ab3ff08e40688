// Calendar dates are `YYYY-MM-DD` text. The arithmetic runs in UTC, so no time zone can shift one.

export const DAY_MS = 86_400_000;

const dateAt = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);

export const isCalendarDate = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  dateAt(Date.parse(text)) === text;

/** By name only: some engines take an offset such as `+02:00`, and others then fail on it. */
export const isTimeZone = (name) => {
  try {
    return /^[a-z]/i.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
};

const MINUTE_MS = 60_000;

const clocks = new Map();

// Reads the clock's own digits, because a phone's engine does not reliably name a zone's offset.
const readClock = (timeZone, epochMs) => {
  if (!clocks.has(timeZone)) {
    const twoDigits = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    // A phone knows fewer names than the server, such as Europe/Kiev but not Europe/Kyiv. Its own
    // zone is then nearly always the firm's.
    const zone = isTimeZone(timeZone) && { timeZone };
    const options = { ...zone, hourCycle: 'h23', year: 'numeric', ...twoDigits };
    clocks.set(timeZone, new Intl.DateTimeFormat('en-GB', options));
  }
  const [day, month, year, hour, minute] = clocks.get(timeZone).format(epochMs).match(/\d+/g);
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
};

// Reading a clock is slow, and most calls ask for the same zone and minute as the last did.
let known = {};

/** The `date` and the `HH:MM` `time` that a clock in the time zone shows at an instant. */
export const wallClock = (timeZone, instant = Date.now()) => {
  const minute = Math.floor(new Date(instant).getTime() / MINUTE_MS);
  if (known.timeZone !== timeZone || known.minute !== minute) {
    known = { timeZone, minute, clock: readClock(timeZone, minute * MINUTE_MS) };
  }
  return known.clock;
};

export const todayIn = (timeZone) => wallClock(timeZone).date;

export const addDays = (date, days) => dateAt(Date.parse(date) + days * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Monday to Sunday, as `{ from, to }`. Every period includes its last day. */
export const weekOf = (date) => {
  const from = addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
  return { from, to: addDays(from, 6) };
};

export const monthOf = (date) => date.slice(0, 7);

export const addMonths = (month, count) => {
  const [year, number] = month.split('-').map(Number);
  return monthOf(dateAt(Date.UTC(year, number - 1 + count)));
};

export const monthPeriod = (month) => ({
  from: `${month}-01`,
  to: addDays(`${addMonths(month, 1)}-01`, -1),
});

/** A period cut at each month's end, as `{ month, from, to }`. */
export const monthsOfPeriod = ({ from, to }) => {
  const months = [];
  for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) {
    const whole = monthPeriod(month);
    months.push({
      month,
      from: whole.from < from ? from : whole.from,
      to: whole.to > to ? to : whole.to,
    });
  }
  return months;
};
