import { Kysely, Migrator } from 'kysely';
import { columnLoader } from './columns.js';
import * as firstRelease from './migrations/0001-first-release.js';
import { sqliteDialect } from './sqlite.js';

const MIGRATIONS = { '0001-first-release': firstRelease };

/** Every table that holds data, each after those that it refers to. */
export const TABLES = [
  'companies',
  'users',
  'sessions',
  'invites',
  'sign_in_failures',
  'retry_ids',
  'customers',
  'devices',
  'services',
  'stock_items',
  'past_prices',
  'documents',
  'orders',
  'order_lines',
  'order_events',
  'handovers',
  'signatures',
  'stock_movements',
  'time_entries',
  'reports',
];

/** With neither a folder nor a URL, the database is in memory. */
export const openDatabase = async ({ dataDir, databaseUrl }) => {
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl)
    : sqliteDialect(dataDir);
  return new Kysely({ dialect, plugins: [columnLoader] });
};

export const migrate = async (db) => {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
};

/** Runs reads that all see the same moment. */
export const inSnapshot = (db, read) =>
  db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only').execute(read);
