import { Worker } from 'node:worker_threads';
import { LIMITS } from '../../../domain/limits.js';
import { Problem } from '../problem.js';

const HEAP_MB = 400;

const tooLarge = () => new Problem('too_large', { limit: `${LIMITS.importRows} rows` });

const runWorker = (job, onProgress) =>
  new Promise((resolve, reject) => {
    const entries = [];
    new Worker(new URL('./worker.js', import.meta.url), {
      workerData: job,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
    })
      .on('message', ({ progress, entries: batch, summary }) => {
        if (progress) onProgress?.(...progress);
        if (batch) entries.push(...batch);
        if (summary) resolve({ entries, summary });
      })
      .on('error', (error) =>
        reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge() : error),
      );
  });

let queue = Promise.resolve();

/**
 * `readFile` on a thread of its own, one file at a time: a large file takes seconds, during which
 * the server goes on serving, and its memory is given back afterwards.
 */
export const readInWorker = (job, onProgress) => {
  const turn = queue.then(() => runWorker(job, onProgress));
  queue = turn.then(
    () => {},
    () => {},
  );
  return turn;
};
