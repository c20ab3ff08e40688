import { Worker } from 'node:worker_threads';
import { LIMITS } from '../../../domain/limits.js';
import { Problem } from '../problem.js';

const HEAP_MB = 400;
const YOUNG_HEAP_MB = 6;

const tooLarge = () => new Problem('too_large', { limit: `${LIMITS.importRows} rows` });

const runWorker = (job, onProgress) =>
  new Promise((resolve, reject) => {
    new Worker(new URL('./worker.js', import.meta.url), {
      workerData: job,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB, maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
    })
      .on('message', ({ progress, result }) =>
        result ? resolve(result) : onProgress?.(...progress),
      )
      .on('error', (error) =>
        reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge() : error),
      );
  });

let queue = Promise.resolve();

/**
 * `readFile` on a thread of its own, one file at a time: a large file takes seconds, during which
 * the server goes on serving, and its memory is given back afterwards. Gives the `summary`, and
 * the entries as packed `batches`.
 */
export const readInWorker = (job, onProgress) => {
  const turn = queue.then(() => runWorker(job, onProgress));
  queue = turn.then(
    () => {},
    () => {},
  );
  return turn;
};
