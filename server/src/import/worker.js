import { parentPort, workerData } from 'node:worker_threads';
import { readFile } from './readFile.js';

const BATCH = 1000;

const { entries, summary } = readFile(workerData, (done, total) => {
  if (done % BATCH === 0) parentPort.postMessage({ progress: [done, total] });
});
// In batches, since the receiving thread does nothing else while it unpacks a message.
for (let start = 0; start < entries.length; start += BATCH) {
  parentPort.postMessage({ entries: entries.slice(start, start + BATCH) });
}
parentPort.postMessage({ summary });
