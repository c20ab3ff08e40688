import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { sql } from 'kysely';
import { COUNT } from '../../src/database/aggregates.js';
import { finishImports } from '../../src/import/finishImports.js';
import { launch, runCommand, temporaryFolder } from '../support/command.js';
import { foundFirm } from '../support/firm.js';
import { sendFile, stockFile } from '../support/imports.js';
import {
  at,
  ownCluster,
  POSTGRES,
  serve,
  serveFirm,
  SQLITE,
  withDatabase,
} from '../support/stores.js';
import { startTestServer } from '../support/testServer.js';

const ROWS = 10_000;
const FILE = stockFile(ROWS);
const WHOLE = { stock_items: ROWS, stock_movements: ROWS, imports: 0 };

const countsIn = async (db) => {
  const counts = {};
  for (const table of Object.keys(WHOLE)) {
    counts[table] = (await db.selectFrom(table).select(COUNT.as('n')).executeTakeFirst()).n;
  }
  return counts;
};

const counts = (store) => withDatabase(store, countsIn);

const assertPartial = ({ stock_items: items, ...others }) => {
  assert.ok(items > 0 && items < ROWS, `${items} items`);
  assert.deepEqual(others, { stock_movements: items, imports: 1 });
};

const until = async (isSo) => {
  const signal = AbortSignal.timeout(300_000);
  while (!(await isSo())) await pause(10, null, { signal });
};

const hasStock = async (manager) => (await manager.get('/stock?limit=1')).items.length > 0;

const launchImport = (t, store) => {
  const file = join(temporaryFolder(t), 'stock.csv');
  writeFileSync(file, FILE);
  return launch(['import', 'stock', file, ...store.flags]);
};

for (const { name, skip, make } of [SQLITE, POSTGRES]) {
  test(`an import killed midway is whole at the next start on ${name}`, { skip }, async (t) => {
    const store = await make(t);
    const { server, firm } = await serveFirm(t, store);
    const sending = assert.rejects(sendFile(firm.manager, 'stock', FILE));
    await until(() => hasStock(firm.manager));
    await server.stop('SIGKILL');
    await sending;
    assertPartial(await counts(store));
    const backup = join(temporaryFolder(t), 'backup');
    await runCommand(['backup', backup, ...store.flags]);

    const manager = at(await serve(t, store), firm.manager);
    assert.deepEqual(await counts(store), WHOLE);
    const [last] = (await manager.get('/stock?q=9999')).items;
    const [receipt] = (await manager.get(`/stock/${last.id}/movements`)).items;
    assert.deepEqual([last.qty, receipt.user_id], ['3', firm.manager.id]);

    await t.test('and so is its backup, restored', async () => {
      const restored = await make(t);
      await runCommand(['restore', backup, ...restored.flags]);
      await serve(t, restored);
      assert.deepEqual(await counts(restored), WHOLE);
    });
  });

  test(`a server writes between the command’s batches on ${name}`, { skip }, async (t) => {
    const store = await make(t);
    const { firm } = await serveFirm(t, store);
    const { ended } = launchImport(t, store);
    await until(() => hasStock(firm.manager));
    for (let turn = 0; turn < 3; turn += 1) await firm.addService();
    assert.equal((await counts(store)).imports, 1);
    assert.match((await ended).stdout, /Added items: 10000/);
    assert.deepEqual(await counts(store), WHOLE);
  });
}

test('a running server finishes the import of a command that was killed', async (t) => {
  const store = await SQLITE.make(t);
  const { firm } = await serveFirm(t, store);
  const { child, output, ended } = launchImport(t, store);
  await until(() => output.stderr.includes('the server finishes it'));
  child.kill('SIGKILL');
  await ended;
  assertPartial(await counts(store));

  await withDatabase(store, (db) =>
    db.updateTable('imports').set({ touched_at: '2000' }).execute(),
  );
  await until(async () => (await counts(store)).imports === 0);
  assert.deepEqual(await counts(store), WHOLE);
  assert.equal((await sendFile(firm.manager, 'stock', FILE)).body.created, 0);
});

test(
  'a command that loses PostgreSQL says what will happen',
  { skip: POSTGRES.skip },
  async (t) => {
    const store = await POSTGRES.make();
    const { server } = await serveFirm(t, store);
    const cluster = await ownCluster();
    const { output, ended } = launchImport(t, store);
    await until(() => output.stderr.includes('the server finishes it'));
    await cluster.pause();
    const { code, stderr } = await ended;
    await cluster.resume();
    assert.equal(code, 1);
    assert.match(stderr, /The server adds the rest by itself.*\nWhat stopped it: \S/);
    assertPartial(await counts(store));

    await server.stop();
    await serve(t, store);
    assert.deepEqual(await counts(store), WHOLE);
  },
);

test('on a full disk an import says whether it was accepted, and is finished later', async (t) => {
  const { url, db, stop } = await startTestServer();
  t.after(stop);
  const { manager } = await foundFirm(url);
  const { rows } = await sql`pragma page_count`.execute(db);
  const allowMorePages = (count) =>
    sql.raw(`pragma max_page_count = ${rows[0].page_count + count}`).execute(db);
  const errors = [];
  const log = { warn: () => {}, error: ({ err }) => errors.push(err.code) };

  await allowMorePages(0);
  assert.equal((await sendFile(manager, 'stock', FILE)).body.code, 'storage_full');
  assert.deepEqual(await countsIn(db), { stock_items: 0, stock_movements: 0, imports: 0 });

  await allowMorePages(500);
  assert.equal((await sendFile(manager, 'stock', FILE)).body.code, 'import_unfinished');
  await finishImports(db, { log, isStart: true });
  assert.deepEqual(errors, ['SQLITE_FULL']);

  await allowMorePages(1_000_000);
  // It was touched a moment ago, so another process may well be storing it.
  await finishImports(db, { log });
  assertPartial(await countsIn(db));
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 60_000 });
  await finishImports(db, { log });
  assert.deepEqual(await countsIn(db), WHOLE);
});
