import { packBatches } from './batches.js';
import { readFile } from './readFile.js';
import { AS_ROW } from './rows.js';

const PROGRESS_EVERY = 500;

const onProgress = (done, total) => {
  if (done % PROGRESS_EVERY === 0) process.send({ progress: [done, total] });
};

// These reach a server's whole group of processes, and the server finishes what is under way.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});

process.on('message', (job) => {
  try {
    const { entries, summary } = readFile(job, onProgress);
    process.send({ result: { summary, batches: packBatches(entries, AS_ROW[job.kind]) } });
  } catch (error) {
    process.send({ error });
  }
});
