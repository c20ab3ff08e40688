import { serialize } from 'node:v8';
import { parentPort, workerData } from 'node:worker_threads';
import { readFile } from './readFile.js';
import { AS_ROW } from './rows.js';

const BATCH = 500;

const { entries, summary } = readFile(workerData, (done, total) => {
  if (done % BATCH === 0) parentPort.postMessage({ progress: [done, total] });
});
while (entries.length > 0) {
  const batch = serialize(entries.splice(0, BATCH).map(AS_ROW[workerData.kind]));
  parentPort.postMessage({ batch });
}
parentPort.postMessage({ summary });
