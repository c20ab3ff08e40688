import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { DAY_MS } from '../../../domain/calendar.js';
import { daysFromNow } from '../clock.js';
import { insert, update } from '../database/writes.js';

// The table `imports` holds each file that was accepted and is not yet wholly stored.

const TOUCH_EVERY_MS = 5000;
const ABANDONED_AFTER_MS = 20_000;

/** Gives the write that records a job under `id`. The file is packed first, outside any lock. */
export const recording = async (id, { bytes, ...details }) => {
  const file = await promisify(gzip)(bytes, { level: constants.Z_BEST_SPEED });
  return (tx) =>
    insert(tx, 'imports', { id, user_id: tx.user?.id, details, file, touched_at: tx.now });
};

export const removeRecord = (db, id) => db.deleteFrom('imports').where('id', '=', id).execute();

/** Runs `work`, and meanwhile shows other processes that somebody is seeing to the import. */
export const attending = (db, id, work) => {
  // If a touch fails, the worst is that another process helps.
  const touch = () => update({ db }, 'imports', id, { touched_at: daysFromNow(0) }).catch(() => {});
  const timer = setInterval(touch, TOUCH_EVERY_MS);
  return work().finally(() => clearInterval(timer));
};

/**
 * Takes over the imports that nobody sees to, one at a time, each as `{ id, user, job }`. A server
 * that `isStart`ing takes all, since a kill may have come just a moment ago.
 */
export async function* abandoned(db, isStart) {
  const found = await db
    .selectFrom('imports')
    .select(['id', 'touched_at'])
    .$if(!isStart, (all) => all.where('touched_at', '<', daysFromNow(-ABANDONED_AFTER_MS / DAY_MS)))
    .orderBy('id')
    .execute();
  for (const { id, touched_at } of found) {
    // Of several servers, only the first finds it untouched.
    const taken = await db
      .updateTable('imports')
      .set({ touched_at: daysFromNow(0) })
      .where('id', '=', id)
      .where('touched_at', '=', touched_at)
      .returning(['user_id', 'details', 'file'])
      .executeTakeFirst();
    if (!taken) continue;
    const job = { ...taken.details, bytes: await promisify(gunzip)(taken.file) };
    yield { id, user: taken.user_id && { id: taken.user_id }, job };
  }
}
