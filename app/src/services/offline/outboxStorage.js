// Each entry is a row of its own, so storing one is a small write, and two browser tabs cannot
// overwrite each other's. Entries outlive app updates: a change to their shape needs a new FORMAT,
// and code here that still reads the old one.
const FORMAT = 1;

const prefixOf = (owner) => `outbox|${owner}|`;

// Stands for a damaged row, or a newer release's. The row itself stays until it is dismissed.
const unreadable = (id) => ({
  id,
  type: 'unreadable',
  sequence: 0,
  orderId: null,
  details: {},
  status: 'refused',
  problem: { code: 'unreadable_entry' },
});

export const loadEntries = async (storage, owner) =>
  (await storage.readUnder(prefixOf(owner))).map(([id, row]) =>
    row?.format === FORMAT ? row.entry : unreadable(id),
  );

export const storeEntry = (storage, owner, entry) =>
  storage.write([[prefixOf(owner) + entry.id, { format: FORMAT, entry }]]);

export const eraseEntries = (storage, owner, ids) =>
  storage.remove(ids.map((id) => prefixOf(owner) + id));
