import { setImmediate, setTimeout } from 'node:timers/promises';
import { v7 as newId } from 'uuid';
import { writeForCompany } from '../database/writes.js';
import { Problem } from '../problem.js';
import { attending, recording, removeRecord } from './accepted.js';
import { unpack } from './batches.js';
import { noCounts, PLANS } from './plans.js';
import { upkeep } from './upkeep.js';

// SQLite keeps no queue between processes, so one that waits must find the lock free when it retries.
const REST_MS = 3;

const addUp = (total, counts) =>
  Object.fromEntries(Object.entries(total).map(([name, count]) => [name, count + counts[name]]));

/** What each batch would add, in turn. It takes no lock. */
async function* forecasts(context, kind, batches) {
  for (const batch of batches) {
    yield (await PLANS[kind](context, unpack(batch))).counts;
    await setImmediate();
  }
}

export const countNew = async (context, kind, batches) => {
  let total = noCounts(kind);
  for await (const counts of forecasts(context, kind, batches)) total = addUp(total, counts);
  return total;
};

/** Planned under the lock, a batch adds only what is missing, however often it is stored. */
const storeBatch = ({ db, user }, { kind, companyId }, batch, alongside) => {
  const entries = unpack(batch);
  const write = async (tx) => {
    const plan = await PLANS[kind](tx, entries);
    await plan.write(tx);
    await alongside?.(tx);
    return plan.counts;
  };
  return writeForCompany(db, companyId, write, user);
};

/** Stores the batches of the recorded import `id`, and removes the record with the last. */
export const storeRecorded = async (context, id, job, batches, onProgress) => {
  let total = noCounts(job.kind);
  for (const [at, batch] of batches.entries()) {
    onProgress?.(at, batches.length);
    await upkeep(context.db, at);
    await setTimeout(REST_MS);
    const finish = at === batches.length - 1 ? (tx) => removeRecord(tx.db, id) : undefined;
    total = addUp(total, await storeBatch(context, job, batch, finish));
  }
  return total;
};

/**
 * Stores what is new in a sound file, and gives the counts. The first batch commits together with a
 * record of the file, so either nothing is stored, or all will be even if this process dies.
 */
export const storeNew = async (context, job, batches, onProgress) => {
  let known = 0;
  for await (const { created } of forecasts(context, job.kind, batches)) {
    if (created > 0) break;
    known += 1;
  }
  const [first, ...rest] = batches.slice(known);
  if (!first) return noCounts(job.kind);
  if (rest.length === 0) return storeBatch(context, job, first);

  const id = newId();
  const counts = await storeBatch(context, job, first, await recording(id, job));
  try {
    const storeRest = () => storeRecorded(context, id, job, rest, onProgress);
    return addUp(counts, await attending(context.db, id, storeRest));
  } catch (cause) {
    throw Object.assign(new Problem('import_unfinished'), { cause });
  }
};
