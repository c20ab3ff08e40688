import { fork } from 'node:child_process';
import { LIMITS } from '../../../domain/limits.js';
import { Problem } from '../problem.js';

const OPTIONS = {
  execArgv: ['--max-old-space-size=400', '--max-semi-space-size=4'],
  serialization: 'advanced',
  stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
};

// V8 aborts a process whose heap is full.
const failureOf = (code, signal) =>
  signal === 'SIGABRT'
    ? new Problem('too_large', { limit: `${LIMITS.importRows} rows` })
    : new Error(`The process that read the file ended with ${signal ?? code}`);

const runReader = (job, onProgress) =>
  new Promise((resolve, reject) => {
    const reader = fork(new URL('./readerProcess.js', import.meta.url), OPTIONS)
      .on('message', ({ progress, result, error }) => {
        if (progress) return onProgress?.(...progress);
        reader.disconnect();
        return error ? reject(error) : resolve(result);
      })
      .on('error', reject)
      .on('exit', (code, signal) => reject(failureOf(code, signal)));
    reader.send(job);
  });

let queue = Promise.resolve();

/**
 * `readFile` in a process of its own, one file at a time. A large file takes seconds, during which
 * the server goes on serving, and hundreds of megabytes, of which a thread would keep a third for
 * good. Gives the `summary`, and the entries as packed `batches`.
 */
export const readApart = (job, onProgress) => {
  const turn = queue.then(() => runReader(job, onProgress));
  queue = Promise.allSettled([turn]).then(() => {});
  return turn;
};
