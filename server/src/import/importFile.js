import { inSnapshot } from '../database/index.js';
import { writeForCompany } from '../database/writes.js';
import { PLANS } from './plans.js';
import { readInWorker } from './readInWorker.js';

// ISO 4217's code for no currency, which a company has until it is set up.
const NO_CURRENCY = 'XXX';

/**
 * Adds what a file holds and the company lacks, in one transaction, and gives the report. A preview
 * and a file with any error write nothing.
 */
export const importFile = async (context, kind, bytes, { preview, ...settings }, onProgress) => {
  const { db, company, user } = context;
  const job = { kind, bytes, companyId: company.id, currency: company.currency ?? NO_CURRENCY };
  const { entries, summary } = await readInWorker({ ...job, settings }, onProgress);

  const planned = (within) => PLANS[kind](within, entries);
  const carryOut = async (tx) => {
    const plan = await planned(tx);
    await plan.write(tx);
    return plan;
  };
  const { counts } =
    preview || summary.error_count > 0
      ? await inSnapshot(db, (trx) => planned({ ...context, db: trx }))
      : await writeForCompany(db, company.id, carryOut, user);
  const { faulty_rows: faulty, ...shown } = summary;
  return { ...shown, ...counts, unchanged: Math.max(0, shown.rows - faulty - counts.created) };
};

export const describeError = ({ row, column, message }) =>
  row === null ? message : `Row ${row}${column ? `, ${column}` : ''}: ${message}`;
