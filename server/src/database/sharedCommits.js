import { setImmediate as letOthersJoin } from 'node:timers/promises';
import { CompiledQuery } from 'kysely';

// Once its first write is done, a transaction takes in others for no longer than this.
const SHARING_MS = 20;

const SAVEPOINT = CompiledQuery.raw('savepoint next_write');
const UNDO = CompiledQuery.raw('rollback to savepoint next_write');

/** Runs a write so that its failure leaves the earlier ones whole. Gives how to answer it. */
const attempt = async (trx, { work, resolve, reject }) => {
  await trx.run(SAVEPOINT);
  try {
    const result = await work(trx);
    return () => resolve(result);
  } catch (error) {
    await trx.run(UNDO).catch((lost) => {
      // All are lost, and must not hear of this one's refusal. But a full disk is the cause of both.
      throw /no such savepoint/.test(lost.message) ? error : lost;
    });
    return () => reject(error);
  }
};

const commitSome = async (db, waiting) => {
  const taken = [];
  const take = () => {
    taken.push(waiting.shift());
    return taken.at(-1);
  };
  try {
    const answers = await db.inTransaction(async (trx) => {
      // The first needs no savepoint, since its failure can take the transaction with it.
      const first = take();
      const result = await first.work(trx);
      const ready = [() => first.resolve(result)];
      const until = performance.now() + SHARING_MS;
      while (waiting.length > 0 && performance.now() < until) {
        ready.push(await attempt(trx, take()));
      }
      return ready;
    });
    for (const answer of answers) answer();
  } catch (error) {
    // If no transaction could even begin, the others need not each wait to find that out.
    for (const { reject } of taken.length > 0 ? taken : waiting.splice(0)) reject(error);
  }
};

const queuesByDatabase = new WeakMap();

const drain = async (db, queues, key) => {
  const waiting = queues.get(key);
  do {
    await letOthersJoin();
    await commitSome(db, waiting);
  } while (waiting.length > 0);
  queues.delete(key);
};

/**
 * Runs `work(db)` after the earlier work with the same `key`, all or nothing. Work that waits
 * together shares one transaction, and so one sync to disk. None is answered before that commit.
 */
export const inTurn = (db, key, work) =>
  new Promise((resolve, reject) => {
    if (!queuesByDatabase.has(db)) queuesByDatabase.set(db, new Map());
    const queues = queuesByDatabase.get(db);
    if (!queues.has(key)) drain(db, queues.set(key, []), key);
    queues.get(key).push({ work, resolve, reject });
  });
