import { DEFAULT_MIGRATION_TABLE, Migrator } from 'kysely';
import { OperatorError } from '../operatorError.js';
import { Database } from './Database.js';
import * as firstRelease from './migrations/0001-first-release.js';
import { sqliteDialect } from './sqlite.js';

const MIGRATIONS = { '0001-first-release': firstRelease };

export const LATEST_MIGRATION = Object.keys(MIGRATIONS).at(-1);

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
  'imports',
];

/** With neither a folder nor a URL, the database is in memory. */
export const openDatabase = async ({ dataDir, databaseUrl }) => {
  const dialect = databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl)
    : sqliteDialect(dataDir);
  const driver = dialect.createDriver();
  await driver.init();
  return new Database(dialect, driver);
};

/** The last migration that has run, if any. Data that this release could harm goes no further. */
export const appliedMigration = async (db) => {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return undefined;
  const applied = await db.selectFrom(DEFAULT_MIGRATION_TABLE).select('name').execute();
  const names = applied.map(({ name }) => name).sort();
  if (names.every((name) => name in MIGRATIONS)) return names.at(-1);
  throw new OperatorError('A newer release wrote this data, so it was left untouched. Upgrade');
};

export const migrate = async (db, upTo = LATEST_MIGRATION) => {
  if ((await appliedMigration(db)) === upTo) return;
  const forDialect = ([name, { up }]) => [name, { up: (trx) => up(trx, db.dialect) }];
  const migrations = Object.fromEntries(Object.entries(MIGRATIONS).map(forDialect));
  const provider = { getMigrations: async () => migrations };
  const { error } = await new Migrator({ db, provider }).migrateTo(upTo);
  if (error) throw error;
};
