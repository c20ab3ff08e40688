// Long lists are kept in buckets, each a map by id and a row of its own on the device.
const BUCKET_COUNT = 64;

// The last digits of a UUID are random in every version.
const bucketOf = (id) => parseInt(id.slice(-2), 16) % BUCKET_COUNT;

/** Adds or replaces records. Buckets that none of them falls in stay the same objects. */
export const withRecords = (buckets, records) => {
  const touched = {};
  for (const record of records) {
    const bucket = bucketOf(record.id);
    (touched[bucket] ??= { ...buckets[bucket] })[record.id] = record;
  }
  return records.length ? { ...buckets, ...touched } : buckets;
};

export const recordsIn = (buckets) => Object.values(buckets).flatMap(Object.values);
