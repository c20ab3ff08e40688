import { setImmediate } from 'node:timers/promises';
import { monthsOfPeriod } from '../../../domain/calendar.js';

/** Reads a period a month at a time, and lets other requests in between, so that none waits long. */
export async function* monthByMonth(context, period, read) {
  for (const month of monthsOfPeriod(period)) {
    yield await context.db.inSnapshot((db) => read({ ...context, db }, month));
    await setImmediate();
  }
}
