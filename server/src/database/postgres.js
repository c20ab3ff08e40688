import { PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { statementNames } from './prepared.js';

const { INT8, NUMERIC } = pg.types.builtins;

/** Sends a prepared query by its name, so that PostgreSQL parses and plans it only once. */
class Client extends pg.Client {
  query(text, values) {
    const name = statementNames.get(text);
    return name ? super.query({ name, text, values }) : super.query(text, values);
  }
}

export const postgresDialect = (connectionString) => {
  // Both types hold only whole numbers here, which pg would hand over as text.
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  types.setTypeParser(NUMERIC, Number);
  const pool = new pg.Pool({ Client, connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its own query, and the pool replaces it. Unheard, it ends the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool, cursor: Cursor });
};
