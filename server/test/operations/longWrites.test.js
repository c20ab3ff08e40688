import assert from 'node:assert/strict';
import { test } from 'node:test';
import { migrate, openDatabase } from '../../src/database/index.js';
import { temporaryFolder } from '../support/command.js';

const failure = (email) => ({ email, failures: 1, last_failed_at: '2027-01-01' });
const note = (db, email) => db.insertInto('sign_in_failures').values(failure(email)).execute();
const noted = async (db) =>
  (await db.selectFrom('sign_in_failures').select('email').execute()).map(({ email }) => email);

const WRITERS = {
  'the server itself': (db) => db,
  'another process': (db, open) => open(),
};

for (const [name, writerOf] of Object.entries(WRITERS)) {
  test(`during a long write by ${name}, SQLite serves reads and queues writes`, async (t) => {
    const dataDir = temporaryFolder(t);
    const db = await openDatabase({ dataDir });
    await migrate(db);
    const writer = await writerOf(db, () => openDatabase({ dataDir }));
    const longWrite = await writer.startTransaction().execute();
    await note(longWrite, 'first@example.com');

    const queued = [
      db.inTransaction((trx) => note(trx, 'second@example.com')),
      note(db, 'third@example.com'),
    ];
    assert.deepEqual(await noted(db), []);
    assert.deepEqual(await db.inSnapshot(noted), []);

    await longWrite.commit().execute();
    await Promise.all(queued);
    assert.equal((await noted(db)).length, 3);
    await Promise.all([...new Set([db, writer])].map((each) => each.destroy()));
  });
}
