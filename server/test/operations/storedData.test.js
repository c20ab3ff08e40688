import assert from 'node:assert/strict';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { clientFor } from '../support/client.js';
import { runCommand } from '../support/command.js';
import { PASSWORD } from '../support/firm.js';
import { viewOfFirm } from '../support/storedFirm.js';
import { POSTGRES, serve, SQLITE } from '../support/stores.js';

const FIXTURES = join(import.meta.dirname, '../fixtures');

/** A later release may add fields, so only those that were stored are compared. */
const cutTo = (stored, value) => {
  if (Array.isArray(value)) return value.map((item, index) => cutTo(stored?.[index], item));
  if (!stored || !value || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.keys(stored).map((key) => [key, cutTo(stored[key], value[key])]),
  );
};

for (const release of readdirSync(FIXTURES)) {
  const fixture = (name) => join(FIXTURES, release, name);
  const { email, open, view } = JSON.parse(readFileSync(fixture('expected.json')));

  const assertOpensWhole = async (t, store) => {
    const { url } = await serve(t, store);
    const { token } = await clientFor(url).post('/auth/login', { email, password: PASSWORD });
    const manager = clientFor(url, token);
    assert.deepEqual(cutTo(view, await viewOfFirm(manager)), view);
    const [{ id, number }] = (await manager.get('/orders')).items;
    assert.equal((await manager.get(`/orders?q=${number}`)).items[0].id, id);
    assert.equal((await manager.post(`${open.path}/complete`, open.signed)).total, '27.00');
  };

  test(`the database of release ${release} opens whole`, async (t) => {
    const store = await SQLITE.make(t);
    const database = gunzipSync(readFileSync(fixture('boiler-service.sqlite.gz')));
    writeFileSync(join(store.settings.dataDir, 'boiler-service.sqlite'), database);
    await assertOpensWhole(t, store);
  });

  for (const { name, skip, make } of [SQLITE, POSTGRES]) {
    test(`the backup of release ${release} restores whole into ${name}`, { skip }, async (t) => {
      const store = await make(t);
      const { code, stderr } = await runCommand([
        'restore',
        fixture('firm.backup'),
        ...store.flags,
      ]);
      assert.equal(code, 0, stderr);
      await assertOpensWhole(t, store);
    });
  }
}
