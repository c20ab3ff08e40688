import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { migrate } from '../../src/database/index.js';
import { runCommand, temporaryFolder } from '../support/command.js';
import { signedOrder } from '../support/coreJob.js';
import { foundFirm } from '../support/firm.js';
import { freePort } from '../support/programs.js';
import { ownCluster, POSTGRES, serve, serveFirm, SQLITE, withDatabase } from '../support/stores.js';
import { startTestServer } from '../support/testServer.js';

/** Holds that the command fails with these words and no stack trace, and gives what it said. */
const failure = async (pattern, args) => {
  const { code, stderr } = await runCommand(args);
  assert.equal(code, 1);
  assert.match(stderr, pattern);
  assert.doesNotMatch(stderr, /\n +at /);
  return stderr;
};

test('a port in use is named', async (t) => {
  const { port } = new URL((await serve(t, await SQLITE.make(t))).url);
  const args = ['serve', '--port', port, '--data', temporaryFolder(t)];
  await failure(new RegExp(`Port ${port} is already in use`), args);
});

test('a file that is no database is named', async (t) => {
  const data = temporaryFolder(t);
  writeFileSync(join(data, 'boiler-service.sqlite'), 'Not a database. '.repeat(100));
  await failure(/database file is damaged/, ['serve', '--port', '0', '--data', data]);
});

test('a database that cannot be reached is named, without its password', async () => {
  const address = `firm:sample-secret@127.0.0.1:${await freePort()}/firm`;
  for (const [scheme, pattern] of [
    ['postgres', /not answering/],
    ['mysql', /must look like/],
  ]) {
    const said = await failure(pattern, ['serve', '--database-url', `${scheme}://${address}`]);
    assert.doesNotMatch(said, /sample-secret/);
  }
});

for (const { name, skip, make } of [SQLITE, POSTGRES]) {
  test(`data from a newer release is left alone on ${name}`, { skip }, async (t) => {
    const store = await make(t);
    await withDatabase(store, async (db) => {
      await migrate(db);
      const later = { name: '9999-later', timestamp: '2099-01-01T00:00:00.000Z' };
      await db.insertInto('kysely_migration').values(later).execute();
    });
    await failure(/newer release/, ['serve', '--port', '0', ...store.flags]);
    await failure(/newer release/, ['backup', join(temporaryFolder(t), 'file'), ...store.flags]);
  });
}

test('on a full disk a completion is refused whole, reading goes on, and it works later', async (t) => {
  const { url, db, stop } = await startTestServer();
  t.after(stop);
  const firm = await foundFirm(url);
  const item = await firm.addItem({ qty: '5' });
  const { path, signed } = await signedOrder(firm, item);
  const allowPages = (count) => sql.raw(`pragma max_page_count = ${count}`).execute(db);

  await allowPages(1);
  const { status, body } = await firm.technician.call('POST', `${path}/complete`, signed);
  assert.deepEqual([status, body.code], [507, 'storage_full']);
  assert.equal((await firm.technician.get(path)).status, 'in_progress');
  assert.equal((await firm.manager.get(`/stock/${item.id}`)).qty, '5');

  await allowPages(1_000_000);
  assert.equal((await firm.technician.post(`${path}/complete`, signed)).status, 'completed');
});

test('the server outlives a restart of PostgreSQL', { skip: POSTGRES.skip }, async (t) => {
  const { firm } = await serveFirm(t, await POSTGRES.make());
  const cluster = await ownCluster();
  const addService = () => firm.manager.call('POST', '/services', { name: 'Flush', price: '1' });

  const statuses = [];
  let isDown = false;
  const pausing = cluster.pause().then(() => (isDown = true));
  const keepWriting = async () => {
    while (!isDown) statuses.push((await addService()).status);
  };
  await Promise.all([pausing, keepWriting(), keepWriting(), keepWriting()]);
  assert.equal((await addService()).body.code, 'database_unavailable');
  assert.equal((await firm.manager.call('GET', '/health')).status, 503);
  await cluster.resume();

  assert.deepEqual(
    statuses.filter((status) => status !== 201 && status !== 503),
    [],
  );
  assert.equal((await addService()).status, 201);
  const { services } = await firm.manager.get('/sync');
  assert.ok(services.length > statuses.filter((status) => status === 201).length);
});
