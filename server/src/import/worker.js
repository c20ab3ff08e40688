import { parentPort, workerData } from 'node:worker_threads';
import { packBatches } from './batches.js';
import { readFile } from './readFile.js';
import { AS_ROW } from './rows.js';

const PROGRESS_EVERY = 500;

const { entries, summary } = readFile(workerData, (done, total) => {
  if (done % PROGRESS_EVERY === 0) parentPort.postMessage({ progress: [done, total] });
});
const batches = packBatches(entries, AS_ROW[workerData.kind]);
parentPort.postMessage({ result: { batches, summary } });
