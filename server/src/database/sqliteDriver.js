import { setTimeout } from 'node:timers/promises';
import { CompiledQuery, SelectQueryNode, SqliteDriver } from 'kysely';

export const LOCK_WAIT_MS = 30_000;
const LOCK_RETRY_MS = 2;

/** Waits for another process's write between tries, where SQLite's own wait would stop the server. */
const whenUnlocked = (connection, compiled, start) =>
  connection.executeQuery(compiled).catch(async (error) => {
    start ??= performance.now();
    const isLocked = error.code?.startsWith('SQLITE_BUSY');
    if (!isLocked || performance.now() - start > LOCK_WAIT_MS) throw error;
    await setTimeout(LOCK_RETRY_MS);
    return whenUnlocked(connection, compiled, start);
  });

/** What Kysely takes for a connection. It gets a real one once it is known whether it only reads. */
class Lease {
  #pickLane;
  #lane;
  #connection;

  constructor(pickLane) {
    this.#pickLane = pickLane;
  }

  async open({ onlyReads }) {
    if (this.#lane) return;
    this.#lane = this.#pickLane(onlyReads);
    this.#lane.users += 1;
    this.#connection = await this.#lane.driver.acquireConnection();
  }

  executeQuery(compiled) {
    if (this.#connection) return whenUnlocked(this.#connection, compiled);
    const onlyReads = SelectQueryNode.is(compiled.query);
    return this.open({ onlyReads }).then(() => this.executeQuery(compiled));
  }

  async *streamQuery(compiled) {
    await this.open({ onlyReads: true });
    yield* this.#connection.streamQuery(compiled);
  }

  async release() {
    if (!this.#lane) return;
    this.#lane.users -= 1;
    await this.#lane.driver.releaseConnection();
  }
}

/**
 * Kysely's driver has one connection, so a long write such as an import would hold up every read.
 * This one sends reads to a `spare` connection, if it is given one, while the main one is in use.
 */
export class TwoLaneDriver extends SqliteDriver {
  #lanes;

  constructor(main, spare) {
    super({});
    this.#lanes = [main, spare]
      .filter(Boolean)
      .map((database) => ({ driver: new SqliteDriver({ database }), users: 0 }));
  }

  async init() {
    for (const { driver } of this.#lanes) await driver.init();
  }

  #pickLane = (onlyReads) => {
    const [main, spare = main] = this.#lanes;
    return onlyReads && main.users > 0 ? spare : main;
  };

  async acquireConnection() {
    return new Lease(this.#pickLane);
  }

  // A deferred transaction that turns into a write fails at once if another process has written.
  async beginTransaction(lease, { accessMode }) {
    const onlyReads = accessMode === 'read only';
    await lease.open({ onlyReads });
    await lease.executeQuery(CompiledQuery.raw(onlyReads ? 'begin' : 'begin immediate'));
  }

  releaseConnection(lease) {
    return lease.release();
  }

  async destroy() {
    for (const { driver } of this.#lanes) await driver.destroy();
  }
}
