import { newId } from '../../utils/ids';

// A cache in another format is not read: the next sync fetches everything again.
const FORMAT = 1;

// These hold many records, and get a row for each order, bucket or answer. Android reads at most
// 2 MB a row, and a sync then rewrites only the rows that it changed.
const TABLES = ['orders', 'stock', 'services', 'answers'];

const HEAD = 'head';

const prefixOf = (owner) => `cache|${owner}|`;

const headOf = (cache) =>
  Object.fromEntries(Object.entries(cache).filter(([field]) => !TABLES.includes(field)));

const rowsOf = (cache, prefix) =>
  new Map(
    TABLES.flatMap((table) =>
      Object.entries(cache[table]).map(([key, value]) => [`${prefix}${table}|${key}`, value]),
    ),
  );

const cacheFrom = (head, rows) => {
  const cache = { ...head.fields, ...Object.fromEntries(TABLES.map((table) => [table, {}])) };
  for (const [name, value] of rows.filter(([name]) => name !== HEAD)) {
    const table = name.slice(0, name.indexOf('|'));
    cache[table][name.slice(table.length + 1)] = value;
  }
  return cache;
};

/** Keeps one user's copy of the server's data on the device. */
export const createCacheStorage = (storage) => {
  // The cache as it was last stored, and the stamp that its head row was given.
  let stored = null;

  return {
    load: async (owner) => {
      const rows = await storage.readUnder(prefixOf(owner));
      const head = rows.find(([name]) => name === HEAD)?.[1];
      const isWhole = head?.format === FORMAT && rows.every(([, value]) => value !== null);
      stored = isWhole ? { cache: cacheFrom(head, rows), stamp: head.stamp } : null;
      return stored?.cache;
    },

    save: async (owner, cache) => {
      if (cache === stored?.cache) return;
      const prefix = prefixOf(owner);
      // Another stamp means that another browser tab has written since: no row can be trusted.
      const isAsLeft = stored && (await storage.read(prefix + HEAD))?.stamp === stored.stamp;
      const before = isAsLeft ? rowsOf(stored.cache, prefix) : new Map();
      const oldKeys = isAsLeft ? [...before.keys()] : await storage.keysUnder(prefix);
      const rows = rowsOf(cache, prefix);
      const stamp = newId();
      stored = null;
      await storage.remove(oldKeys.filter((key) => !rows.has(key)));
      await storage.write([...rows].filter(([key, value]) => before.get(key) !== value));
      // The head holds the sync cursor. Written last, it never claims more than the rows have.
      await storage.write([[prefix + HEAD, { format: FORMAT, stamp, fields: headOf(cache) }]]);
      stored = { cache, stamp };
    },

    clear: async (owner) => {
      stored = null;
      await storage.remove(await storage.keysUnder(prefixOf(owner)));
    },
  };
};
