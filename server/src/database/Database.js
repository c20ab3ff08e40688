import { Kysely } from 'kysely';
import { columnLoader, loadColumns } from './columns.js';

const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' };

const withDriver = (dialect, driver) => ({
  createDriver: () => driver,
  createAdapter: () => dialect.createAdapter(),
  createQueryCompiler: () => dialect.createQueryCompiler(),
  createIntrospector: (db) => dialect.createIntrospector(db),
});

/** A driver whose only connection is that of an open transaction. */
const driverOn = (loan) => ({
  init: async () => {},
  acquireConnection: async () => loan.connection,
  releaseConnection: async () => {},
});

// A query that comes late must not land in whatever the connection does next.
const ENDED = { executeQuery: () => Promise.reject(new Error('The transaction has ended')) };

/**
 * Kysely with transactions that lend out their connection, so that a prepared query goes straight
 * to it. In Kysely's own, each query passes through several layers of promises first.
 */
export class Database extends Kysely {
  #driver;
  #loan;

  constructor(dialect, driver, loan) {
    super({
      dialect: withDriver(dialect, loan ? driverOn(loan) : driver),
      plugins: [columnLoader],
    });
    this.dialect = dialect;
    this.#driver = driver;
    this.#loan = loan;
  }

  /** The rows of a compiled query. */
  async run(compiled) {
    if (!this.#loan) return (await this.executeQuery(compiled)).rows;
    return loadColumns((await this.#loan.connection.executeQuery(compiled)).rows);
  }

  /** Runs `work(db)` as one transaction, and gives its result after the commit. */
  async inTransaction(work, settings = {}) {
    const driver = this.#driver;
    const connection = await driver.acquireConnection();
    const loan = { connection };
    try {
      await driver.beginTransaction(connection, settings);
      const result = await work(new Database(this.dialect, null, loan));
      await driver.commitTransaction(connection);
      return result;
    } catch (error) {
      // After some failures, such as a full disk, there is no transaction left to roll back.
      await driver.rollbackTransaction(connection).catch(() => {});
      throw error;
    } finally {
      loan.connection = ENDED;
      await driver.releaseConnection(connection);
    }
  }

  /** Runs reads that all see the same moment. */
  inSnapshot(read) {
    return this.inTransaction(read, SNAPSHOT);
  }
}
