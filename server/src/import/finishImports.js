import { abandoned, attending } from './accepted.js';
import { describeError } from './importFile.js';
import { readApart } from './readApart.js';
import { storeRecorded } from './storing.js';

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
