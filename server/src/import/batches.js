import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

// A batch is stored in one transaction, for which other writers wait.
const RECORDS_PER_BATCH = 100;

const pack = (entries) =>
  new Uint8Array(deflateRawSync(JSON.stringify(entries), { level: constants.Z_BEST_SPEED }));

export const unpack = (batch) => JSON.parse(inflateRawSync(batch));

/**
 * The entries, each made ready by `asRow`, in compressed batches. They go in the order of their ids,
 * so that a batch writes few pages of the indexes on them.
 */
export const packBatches = (entries, asRow) => {
  const groups = [];
  let room = 0;
  for (const entry of entries.sort((one, other) => (one.id < other.id ? -1 : 1))) {
    if (room <= 0) {
      groups.push([]);
      room = RECORDS_PER_BATCH;
    }
    groups.at(-1).push(entry);
    room -= 1 + (entry.devices?.length ?? 0);
  }
  return groups.map((group) => pack(group.map(asRow)));
};
