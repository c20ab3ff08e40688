import { abandoned, attending } from './accepted.js';
import { readApart } from './readApart.js';
import { countNew, storeNew, storeRecorded } from './storing.js';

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

const finish = async (context, id, job) => {
  const { batches, summary } = await readApart(job);
  // Only another release can read the same file another way.
  if (summary.error_count > 0) throw new Error(describeError(summary.errors[0]));
  await storeRecorded(context, id, job, batches);
};

/** Stores the rest of each import that was cut off. One that fails again holds up no other. */
export const finishImports = async (db, { log, isStart }) => {
  for await (const { id, user, job } of abandoned(db, isStart)) {
    const about = { company: job.companyId, kind: job.kind };
    log.warn(about, 'finishing an import that was cut off');
    await attending(db, id, () => finish({ db, user }, id, job)).catch((err) =>
      log.error({ ...about, err }, 'the import is still unfinished'),
    );
  }
};
