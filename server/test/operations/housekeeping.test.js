import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysFromNow } from '../../src/clock.js';
import { POSTGRES, serve, serveFirm, SQLITE, withDatabase } from '../support/stores.js';

const MINUTE = 1 / (24 * 60);

/** For each table: its key, and its other columns at `days` from the moment that a row expires. */
const expiring = (user_id, days) => ({
  sessions: ['token_hash', { user_id, last_used_at: daysFromNow(days - 90) }],
  invites: ['token_hash', { user_id, expires_at: daysFromNow(days) }],
  sign_in_failures: ['email', { failures: 10, last_failed_at: daysFromNow(days - 15 * MINUTE) }],
});

const AGES = { expired: -MINUTE, live: 10 * MINUTE };

for (const { name, skip, make } of [SQLITE, POSTGRES]) {
  test(`only expired sign-ins, invites and failures are purged on ${name}`, { skip }, async (t) => {
    const store = await make(t);
    const { server, firm } = await serveFirm(t, store);
    await server.stop();
    await withDatabase(store, async (db) => {
      for (const [label, days] of Object.entries(AGES)) {
        for (const [table, [key, row]] of Object.entries(expiring(firm.manager.id, days))) {
          await db
            .insertInto(table)
            .values({ [key]: label, ...row })
            .execute();
        }
      }

      await serve(t, store);
      for (const [table, [key]] of Object.entries(expiring(null, 0))) {
        const left = db.selectFrom(table).select(key).where(key, 'in', Object.keys(AGES));
        assert.deepEqual(await left.execute(), [{ [key]: 'live' }], table);
      }
    });
  });
}
