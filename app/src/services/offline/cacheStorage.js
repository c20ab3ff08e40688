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
  for (const [name, value] of rows) {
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
      stored = null;
      const all = await storage.readUnder(prefixOf(owner));
      const head = all.find(([name]) => name === HEAD)?.[1];
      if (head?.format !== FORMAT) return undefined;
      const rows = all.filter(([name, value]) => name !== HEAD && value);
      const cache = cacheFrom(head, rows);
      // What is left of a damaged cache serves until the next sync, which then brings everything.
      if (rows.length !== head.rowCount) return { ...cache, cursor: null };
      stored = { cache, stamp: head.stamp };
      return cache;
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
      await storage.remove(oldKeys.filter((key) => !rows.has(key) && key !== prefix + HEAD));
      await storage.write([...rows].filter(([key, value]) => before.get(key) !== value));
      // The head holds the sync cursor. Written last, it never claims more than the rows have.
      const head = { format: FORMAT, stamp, rowCount: rows.size, fields: headOf(cache) };
      await storage.write([[prefix + HEAD, head]]);
      stored = { cache, stamp };
    },

    clear: async (owner) => {
      stored = null;
      await storage.remove(await storage.keysUnder(prefixOf(owner)));
    },
  };
};
