import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { readArchive, writeArchive } from '../../src/backup/archive.js';
import { migrate, TABLES } from '../../src/database/index.js';
import { runCommand, temporaryFolder } from '../support/command.js';
import { completedOrder } from '../support/coreJob.js';
import {
  at,
  everyRow,
  folderStore,
  POSTGRES,
  serve,
  serveFirm,
  SQLITE,
  withDatabase,
} from '../support/stores.js';

const FIXTURE = join(import.meta.dirname, '../fixtures/0.1.0/firm.backup');

const newFile = (t) => join(temporaryFolder(t), 'firm.backup');

const succeed = async (...args) => {
  const { code, stderr } = await runCommand(args.flat());
  assert.equal(code, 0, stderr);
};

const refuse = async (pattern, ...args) => {
  const { code, stderr } = await runCommand(args.flat());
  assert.equal(code, 1);
  assert.match(stderr, pattern);
};

/** The fixture with its items changed, and sealed again as if it were sound. */
const rewritten = async (t, change) => {
  const items = [];
  for await (const item of readArchive(FIXTURE)) items.push(item);
  const [header, ...rest] = change(items);
  const file = newFile(t);
  await writeArchive(file, header, rest);
  return file;
};

for (const [from, to] of [
  [SQLITE, SQLITE],
  [SQLITE, POSTGRES],
  [POSTGRES, SQLITE],
]) {
  const skip = from.skip || to.skip;
  test(`a backup of ${from.name} restores whole into ${to.name}`, { skip }, async (t) => {
    const [source, target, file] = [await from.make(t), await to.make(t), newFile(t)];
    const { firm } = await serveFirm(t, source);
    const order = await completedOrder(firm);
    const { cursor } = await firm.technician.get('/sync');
    await succeed('backup', file, source.flags);
    assert.equal(statSync(file).mode & 0o077, 0);

    // A server that was started once has left its founding link in the target.
    await (await serve(t, target)).stop();
    await succeed('restore', file, target.flags);
    assert.deepEqual(await everyRow(target), await everyRow(source));

    const server = await serve(t, target);
    const technician = at(server, firm.technician);
    assert.deepEqual(await technician.get(`${order.path}/pdf`), order.pdf);
    assert.equal((await technician.get(`/sync?cursor=${cursor}`)).full, true);
    const { customer_id, device_id, description, priority, due_date } = order;
    const next = { customer_id, device_id, description, priority, due_date };
    assert.match((await at(server, firm.manager).post('/orders', next)).number, /-0002$/);
    await refuse(/already holds a company/, 'restore', file, target.flags);
  });
}

for (const { name, skip, make } of [SQLITE, POSTGRES]) {
  test(`a backup of ${name} taken during work is of one moment`, { skip }, async (t) => {
    const [source, target, file] = [await make(t), await SQLITE.make(t), newFile(t)];
    const { firm } = await serveFirm(t, source);
    const item = await firm.addItem({ qty: '1' });
    let isDone = false;
    const backup = succeed('backup', file, source.flags).finally(() => (isDone = true));
    while (!isDone) {
      await firm.manager.post(`/stock/${item.id}/movements`, { delta: '1', reason: 'receipt' });
    }
    await backup;
    await succeed('restore', file, target.flags);
    const { stock_items: items, stock_movements: movements } = await everyRow(target);
    assert.equal(JSON.parse(items[0]).qty, movements.length * 1000);
  });

  test(`a restore into ${name} that fails late leaves it empty`, { skip }, async (t) => {
    const target = await make(t);
    const file = await rewritten(t, (items) => [...items, items.at(-1)]);
    await refuse(/unique/i, 'restore', file, target.flags);
    assert.deepEqual(Object.values(await everyRow(target)).flat(), []);
    await succeed('restore', FIXTURE, target.flags);
  });
}

test('a damaged backup is refused before anything is written', async (t) => {
  const sound = readFileSync(FIXTURE);
  const text = gunzipSync(sound).toString();
  const damages = [
    Buffer.alloc(0),
    Buffer.from('name,price\n'),
    sound.subarray(0, sound.length / 2),
    sound.subarray(0, -1),
    sound.map((byte, index) => (index === 5000 ? byte ^ 1 : byte)),
    gzipSync(text.replace('Sample Heating', 'Simple Heating')),
    gzipSync(text.replace(/.*\n$/, '')),
  ];
  const file = newFile(t);
  const data = join(dirname(file), 'data');
  for (const bytes of damages) {
    writeFileSync(file, bytes);
    await refuse(/is damaged, or is not a backup/, 'restore', file, '--data', data);
    assert.ok(!existsSync(data));
  }
});

test('a backup from a newer release is refused', async (t) => {
  for (const newer of [{ migration: '9999-later' }, { version: 2 }]) {
    const file = await rewritten(t, ([header, ...rest]) => [{ ...header, ...newer }, ...rest]);
    await refuse(/newer release/, 'restore', file, '--data', temporaryFolder(t));
  }
});

test('backup replaces no file, and does not pass off an empty folder as a firm', async (t) => {
  const file = newFile(t);
  const folder = dirname(file);
  await refuse(/no data in/, 'backup', file, '--data', join(folder, 'mistyped'));
  await refuse(/nothing to back up/, 'backup', file, '--data', temporaryFolder(t));
  assert.deepEqual(readdirSync(folder), []);
  writeFileSync(file, 'earlier');
  await refuse(/already exists/, 'backup', file, '--data', temporaryFolder(t));
  assert.equal(readFileSync(file, 'utf8'), 'earlier');
});

test('no table is left out of backups', (t) =>
  withDatabase(folderStore(temporaryFolder(t)), async (db) => {
    await migrate(db);
    const tables = await db.introspection.getTables();
    // The database rebuilds its search indexes as rows are restored.
    const holdingData = tables.map(({ name }) => name).filter((name) => !name.includes('_search'));
    assert.deepEqual(holdingData.sort(), TABLES.toSorted());
  }));
