import { setImmediate as letOthersRun } from 'node:timers/promises';
import { deserialize } from 'node:v8';
import { writeForCompany } from '../database/writes.js';
import { noCounts, PLANS } from './plans.js';
import { readInWorker } from './readInWorker.js';

// ISO 4217's code for no currency, which a company has until it is set up.
const NO_CURRENCY = 'XXX';

/** Plans each batch in turn, and gives the `counts` of all and those batches that add something. */
const tally = async (context, kind, batches, onPlan) => {
  const counts = noCounts(kind);
  const newBatches = [];
  for (const batch of batches) {
    const plan = await PLANS[kind](context, deserialize(batch));
    await onPlan?.(plan);
    for (const name of Object.keys(counts)) counts[name] += plan.counts[name];
    if (plan.counts.created > 0) newBatches.push(batch);
    await letOthersRun();
  }
  return { counts, newBatches };
};

/**
 * Adds what a file holds and the company lacks, in one transaction, and gives the report. A preview
 * and a file with any error write nothing.
 */
export const importFile = async (context, kind, bytes, { preview, ...settings }, onProgress) => {
  const { db, company, user } = context;
  const job = { kind, bytes, companyId: company.id, currency: company.currency ?? NO_CURRENCY };
  const { batches, summary } = await readInWorker({ ...job, settings }, onProgress);

  // The first pass holds no lock, so a file that is mostly known already holds nobody up.
  const planned = await tally(context, kind, batches);
  const write = (tx) => tally(tx, kind, planned.newBatches, (plan) => plan.write(tx));
  const writes = !preview && summary.error_count === 0 && planned.newBatches.length > 0;
  const { counts } = writes ? await writeForCompany(db, company.id, write, user) : planned;
  const { faulty_rows: faulty, ...shown } = summary;
  return { ...shown, ...counts, unchanged: Math.max(0, shown.rows - faulty - counts.created) };
};

export const describeError = ({ row, column, message }) =>
  row === null ? message : `Row ${row}${column ? `, ${column}` : ''}: ${message}`;
