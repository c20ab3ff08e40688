import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { databaseFailureCode } from '../../src/database/failures.js';
import { migrate } from '../../src/database/index.js';
import { inTurn } from '../../src/database/sharedCommits.js';
import { POSTGRES, SQLITE, withDatabase } from '../support/stores.js';

const note = (db, name) =>
  db
    .insertInto('sign_in_failures')
    .values({ email: name, failures: 1, last_failed_at: '2027-01-01' })
    .execute();

const noted = async (db) => {
  const rows = await db.selectFrom('sign_in_failures').select('email').orderBy('email').execute();
  return rows.map(({ email }) => email);
};

const noting = (name) => (trx) => note(trx, name);

const refused = (name) => async (trx) => {
  await note(trx, name);
  throw new Error('refused');
};

/** Whether each of the writes, sent at once, was confirmed. */
const confirmations = async (db, writes) => {
  const outcomes = await Promise.allSettled(writes.map((write) => inTurn(db, 'firm', write)));
  return outcomes.map(({ status }) => status === 'fulfilled');
};

for (const { name, skip, make } of [SQLITE, POSTGRES]) {
  const onDatabase = (title, check) =>
    test(`${title}, on ${name}`, { skip }, async (t) =>
      withDatabase(await make(t), async (db) => {
        await migrate(db);
        await check(db);
      }),
    );

  onDatabase('of writes that share a commit, each fails alone', async (db) => {
    const writes = [refused('a'), noting('b'), refused('c'), noting('b'), noting('d')];
    assert.deepEqual(await confirmations(db, writes), [false, true, false, false, true]);
    assert.deepEqual(await noted(db), ['b', 'd']);
  });

  onDatabase('no write is confirmed whose shared transaction is lost', async (db) => {
    const loseTransaction = async (trx) => {
      await sql`rollback`.execute(trx);
      throw new Error('disk full');
    };
    const confirmed = await confirmations(db, [noting('a'), loseTransaction, noting('b')]);
    assert.deepEqual(confirmed.slice(1), [false, true]);
    assert.deepEqual(await noted(db), confirmed[0] ? ['a', 'b'] : ['b']);
  });

  onDatabase('a transaction that has ended takes no more queries', async (db) => {
    const ended = await db.inTransaction(async (trx) => trx);
    await assert.rejects(note(ended, 'a'), /has ended/);
    assert.deepEqual(await noted(db), []);
  });
}

test('a lost connection gives no write another’s refusal', { skip: POSTGRES.skip }, async (t) =>
  withDatabase(await POSTGRES.make(t), async (db) => {
    await migrate(db);
    const refusedAsConnectionEnds = async (trx) => {
      await sql`select pg_terminate_backend(pg_backend_pid())`.execute(trx).catch(() => {});
      throw new Error('refused');
    };
    const sound = inTurn(db, 'firm', noting('a')).catch(databaseFailureCode);
    await assert.rejects(inTurn(db, 'firm', refusedAsConnectionEnds));
    const outcome = await sound;
    assert.equal(outcome === 'database_unavailable', (await noted(db)).length === 0);
  }),
);
