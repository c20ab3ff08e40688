import { closeSync, mkdirSync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { SqliteAdapter, SqliteDialect } from 'kysely';
import { LRUCache } from 'lru-cache';
import { OperatorError } from '../operatorError.js';
import { indexedGrams } from './searchGrams.js';
import { LOCK_WAIT_MS, TwoLaneDriver } from './sqliteDriver.js';

// better-sqlite3 13 ships its binaries but needs Node 22.
const DRIVER = parseInt(process.versions.node) < 22 ? 'better-sqlite3-node20' : 'better-sqlite3';
const CACHED_STATEMENTS = 500;
// The system's file cache holds the rest.
const PAGE_CACHE_KIB = 4096;
// Most commits touch the same few pages, so rarer checkpoints copy fewer in all.
const CHECKPOINT_PAGES = 4000;
// SQLite's own wait for a lock stops the server, so the driver does the rest of the waiting.
const BLOCKING_WAIT_MS = 1;

class Adapter extends SqliteAdapter {
  // Kysely would otherwise leave a failed migration half applied.
  get supportsTransactionalDdl() {
    return true;
  }
}

/** better-sqlite3 makes each row's keys anew, which costs more than reading it. Arrays have none. */
const withQuickRows = (statement) => {
  if (!statement.reader) return statement;
  let names = [];
  let emptyRow;
  const toObject = (values) => {
    // A migration may have changed what `*` stands for.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      emptyRow = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...emptyRow };
    for (let at = 0; at < values.length; at += 1) row[names[at]] = values[at];
    return row;
  };
  return {
    reader: true,
    all: (parameters) => statement.raw(true).all(parameters).map(toObject),
    iterate: (parameters) => statement.raw(false).iterate(parameters),
  };
};

/** Kysely prepares every query anew, which costs as much as running it. */
const withStatementCache = (database) => {
  const memoMethod = (sql) => withQuickRows(database.prepare(sql));
  const statements = new LRUCache({ max: CACHED_STATEMENTS, memoMethod });
  return {
    get inTransaction() {
      return database.inTransaction;
    },
    close: () => database.close(),
    prepare: (sql) => statements.memo(sql),
  };
};

/** SQLite gives its side files the mode of the main one. */
const createPrivateFile = (dataDir) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, 'boiler-service.sqlite');
  closeSync(openSync(file, 'a', 0o600));
  return file;
};

/** npm says nothing when an optional package fails to build, so the advice is given here. */
const loadDriver = () => {
  try {
    const Database = createRequire(import.meta.url)(DRIVER);
    new Database(':memory:').close();
    return Database;
  } catch (error) {
    throw new OperatorError(
      `The SQLite driver does not load on this Node (${error.message.split('\n')[0]}). Install again with this Node. Node 20 needs install scripts allowed, and python3, make and g++; Node 22 and later need neither`,
    );
  }
};

const connect = (Database, file) => {
  const database = new Database(file, { timeout: LOCK_WAIT_MS });
  database.pragma('journal_mode = WAL');
  // In WAL mode the default does not sync each commit.
  database.pragma('synchronous = FULL');
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  database.pragma('foreign_keys = ON');
  // What a savepoint needs to undo would otherwise go to a file.
  database.pragma('temp_store = MEMORY');
  database.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  database.pragma(`busy_timeout = ${BLOCKING_WAIT_MS}`);
  database.function('search_grams', { deterministic: true }, indexedGrams);
  return withStatementCache(database);
};

export const sqliteDialect = (dataDir) => {
  const Database = loadDriver();
  // A database in memory cannot be opened twice.
  const files = dataDir ? Array(2).fill(createPrivateFile(dataDir)) : [':memory:'];
  const connections = files.map((file) => connect(Database, file));
  return Object.assign(new SqliteDialect({}), {
    isSqlite: true,
    createDriver: () => new TwoLaneDriver(...connections),
    createAdapter: () => new Adapter(),
  });
};
