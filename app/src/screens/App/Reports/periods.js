import { addMonths, monthOf, monthPeriod } from '../../../../../domain/calendar.js';

const months = (first, last) => ({ from: monthPeriod(first).from, to: monthPeriod(last).to });

/** The periods that are one choice away, by name. The first is where Reports starts. */
export const usualPeriods = (today) => {
  const month = monthOf(today);
  const january = `${today.slice(0, 4)}-01`;
  const quarter = addMonths(month, -((Number(month.slice(5)) - 1) % 3));
  return {
    twelveMonths: months(addMonths(month, -11), month),
    thisMonth: monthPeriod(month),
    lastMonth: monthPeriod(addMonths(month, -1)),
    thisQuarter: months(quarter, addMonths(quarter, 2)),
    lastQuarter: months(addMonths(quarter, -3), addMonths(quarter, -1)),
    thisYear: months(january, addMonths(january, 11)),
    lastYear: months(addMonths(january, -12), addMonths(january, -1)),
  };
};
