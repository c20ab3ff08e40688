import { readApart } from './readApart.js';
import { countNew, storeNew } from './storing.js';

// ISO 4217's code for no currency, which a company has until it is set up.
const NO_CURRENCY = 'XXX';

/**
 * Adds what a file holds and the company lacks, and gives the report. A preview and a file with any
 * error write nothing. `progress` may have an `onReading` and an `onStoring`.
 */
export const importFile = async (context, kind, bytes, { preview, ...settings }, progress = {}) => {
  const { id: companyId, currency, time_zone: timeZone } = context.company;
  const job = { kind, bytes, companyId, currency: currency ?? NO_CURRENCY, timeZone, settings };
  const { batches, summary } = await readApart(job, progress.onReading);
  const counts =
    preview || summary.error_count > 0
      ? await countNew(context, kind, batches)
      : await storeNew(context, job, batches, progress.onStoring);
  const { faulty_rows: faulty, ...shown } = summary;
  return { ...shown, ...counts, unchanged: Math.max(0, shown.rows - faulty - counts.created) };
};

export const describeError = ({ row, column, message }) =>
  row === null ? message : `Row ${row}${column ? `, ${column}` : ''}: ${message}`;
