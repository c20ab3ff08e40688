import { sql } from 'kysely';
import { describeTypicalData } from '../sqliteStatistics.js';

// Dates and instants are ISO text. `bigint` holds scaled decimals and counters, `smallint` flags.

const ID = 'id text primary key';
const OWNED = `${ID}, company_id text not null references companies`;
const OF_ORDER = `order_id text not null references orders, position bigint not null,
  id text not null, company_id text not null references companies`;
const IN_ORDER = 'primary key (order_id, position, id)';
const SEARCHABLE = 'sort_name text not null, search_text text not null';
const ACTIVE = 'active smallint not null default 1';
const SYNCED = 'revision bigint not null';

const tables = (bytes) => ({
  companies: `${ID},
    name text not null default '', currency text, vat_rate bigint not null default 0,
    km_rate bigint not null default 0, time_zone text not null default 'UTC',
    language text not null default 'en', address text not null default '',
    phone text not null default '', vat_number text not null default '',
    set_up smallint not null default 0, revision bigint not null default 0,
    sync_epoch text not null, created_at text not null`,
  users: `${OWNED}, email text not null unique, name text not null, role text not null, ${ACTIVE},
    hourly_rate bigint, password_hash text, ${SEARCHABLE}`,
  sessions: `token_hash text primary key, user_id text not null references users,
    last_used_at text not null`,
  invites: 'token_hash text primary key, user_id text references users, expires_at text not null',
  sign_in_failures:
    'email text primary key, failures integer not null, last_failed_at text not null',
  retry_ids: `${ID}, fingerprint text not null`,
  customers: `${OWNED}, name text not null, phone text not null default '', email text,
    address text not null, ${ACTIVE}, created_at text not null, ${SEARCHABLE}, ${SYNCED}`,
  devices: `${OWNED}, customer_id text not null references customers, type text not null,
    make text not null, model text not null default '', serial text not null default '',
    install_date text, warranty_end text, site_address text not null default '',
    access_note text not null default '', ${ACTIVE}, ${SEARCHABLE}`,
  services: `${OWNED}, name text not null, price bigint not null, ${ACTIVE},
    use_count integer not null default 0, ${SEARCHABLE}, ${SYNCED}`,
  stock_items: `${OWNED}, sku text not null, sku_key text not null, name text not null,
    unit text not null, qty bigint not null default 0 check (qty >= 0),
    reserved bigint not null default 0, min_qty bigint not null, price bigint not null, ${ACTIVE},
    use_count integer not null default 0, ${SEARCHABLE}, ${SYNCED}, unique (company_id, sku_key)`,
  past_prices: `${OWNED}, subject_id text not null, unit_price bigint not null,
    replaced_at text not null`,
  documents: `${OWNED}, pdf ${bytes} not null`,
  orders: `${OWNED}, number text not null, position bigint not null,
    customer_id text not null references customers, device_id text not null references devices,
    description text not null, priority text not null default 'normal', due_date text not null,
    assignee_id text references users, status text not null,
    is_warranty smallint not null default 0, parts_allowed smallint not null default 0,
    work_note text not null default '', order_date text not null,
    created_by text not null references users, created_at text not null, received_at text,
    started_at text, completed_at text, completed_on text, closed_at text, cancel_reason text,
    hold_reason text, short_item text, late_lines smallint not null default 0,
    subtotal bigint not null default 0, vat_rate bigint, vat bigint, total bigint, km bigint,
    travel_cost bigint, signature_key text, signed_digest text, signer_name text, digest text,
    pdf_key text references documents, search_text text not null, ${SYNCED},
    unique (company_id, position)`,
  order_lines: `${OF_ORDER}, kind text not null, source_id text, name text not null, sku text, unit text,
    qty bigint not null, unit_price bigint not null, amount bigint not null,
    cancelled smallint not null default 0, created_by text not null references users, ${IN_ORDER}`,
  order_events: `${OF_ORDER}, at text not null, user_id text not null references users,
    kind text not null, details text not null, ${IN_ORDER}`,
  handovers: `${OWNED}, order_id text not null references orders,
    user_id text not null references users, at text not null`,
  signatures: `${OWNED}, order_id text not null references orders, digest text not null,
    signed_at text not null, png ${bytes} not null`,
  stock_movements: `${OWNED}, item_id text not null references stock_items,
    position bigint not null, delta bigint not null, reason text not null,
    note text not null default '', order_id text references orders,
    user_id text references users, at text not null`,
  time_entries: `${OWNED}, user_id text not null references users, date text not null,
    start text not null, "end" text not null, break_min integer not null, minutes integer not null,
    order_id text references orders, cancelled smallint not null default 0,
    created_by text not null references users, created_at text not null`,
  reports: `${OWNED}, kind text not null, month text not null, people text not null,
    pdf_key text not null references documents, created_at text not null`,
  imports: `${OWNED}, user_id text references users, details text not null,
    touched_at text not null, file ${bytes} not null`,
});

const INDEXES = {
  users_by_name: 'users (company_id, sort_name, id)',
  sessions_by_user: 'sessions (user_id)',
  customers_by_name: 'customers (company_id, sort_name, id)',
  customers_deactivated: 'customers (company_id, sort_name, id) where active = 0',
  devices_deactivated: 'devices (company_id, sort_name, id) where active = 0',
  devices_by_name: 'devices (company_id, sort_name, id)',
  devices_by_customer: 'devices (customer_id)',
  services_by_name: 'services (company_id, sort_name, id)',
  stock_by_name: 'stock_items (company_id, sort_name, id)',
  stock_by_revision: 'stock_items (company_id, revision)',
  stock_running_low: 'stock_items (company_id) where active = 1 and qty <= min_qty',
  past_prices_by_subject: 'past_prices (subject_id, replaced_at)',
  orders_by_status: 'orders (company_id, status, position)',
  orders_by_assignee: 'orders (assignee_id, position)',
  orders_by_customer: 'orders (customer_id, completed_at, assignee_id)',
  orders_by_device: 'orders (device_id, completed_at, assignee_id)',
  orders_by_due_date: 'orders (company_id, due_date, position)',
  orders_open: `orders (company_id, closed_at, position, assignee_id, priority, due_date)
    where closed_at is null`,
  orders_completed: `orders (company_id, completed_on, position, total, km, travel_cost)
    where completed_on is not null`,
  orders_waiting: `orders (company_id, position)
    where hold_reason is not null or short_item is not null or late_lines = 1`,
  handovers_by_order: 'handovers (order_id)',
  movements_by_item: 'stock_movements (item_id, position)',
  time_entries_by_user: 'time_entries (user_id, date)',
  time_entries_by_date: 'time_entries (company_id, date)',
  reports_by_date: 'reports (company_id, created_at)',
};

// No company, customer or device is ever deleted, so their rowids have no gaps and never change.
const SEARCH_KEYS = { orders: 'position', customers: 'rowid', devices: 'rowid' };

const sqliteSearchIndex = ([table, key]) => {
  const write = `insert or replace into ${table}_search (rowid, grams)
    select (rowid << 40) + new.${key}, search_grams(new.search_text) from companies
    where id = new.company_id`;
  return [
    `create virtual table ${table}_search using fts5 (grams, detail = none,
      tokenize = ascii, content = '', contentless_delete = 1)`,
    // Small pages let a search skip through the long lists of common pieces.
    `insert into ${table}_search (${table}_search, rank) values ('pgsz', 250)`,
    `create trigger ${table}_added after insert on ${table} begin ${write}; end`,
    `create trigger ${table}_reworded after update of search_text on ${table}
      when new.search_text != old.search_text begin ${write}; end`,
  ];
};

// Every search reads the whole list of pending entries, so it is kept short.
const postgresSearchIndex = (table) =>
  `create index ${table}_search on ${table} using gin (search_text gin_trgm_ops)
    with (gin_pending_list_limit = 128)`;

// Nearly every write adds to these. Kept in the order of its key, a row takes one page, not three.
const KEYED_TABLES = ['retry_ids', 'order_lines', 'order_events'];

const SQLITE = {
  bytes: 'blob',
  layoutOf: (table) => (KEYED_TABLES.includes(table) ? 'without rowid' : ''),
  search: Object.entries(SEARCH_KEYS).flatMap(sqliteSearchIndex),
};

const POSTGRES = {
  bytes: 'bytea',
  layoutOf: () => '',
  search: [
    'create extension if not exists pg_trgm',
    ...Object.keys(SEARCH_KEYS).map(postgresSearchIndex),
  ],
};

export const up = async (db, { isSqlite }) => {
  const { bytes, layoutOf, search } = isSqlite ? SQLITE : POSTGRES;
  const statements = [
    ...Object.entries(tables(bytes)).map(
      ([name, columns]) => `create table ${name} (${columns}) ${layoutOf(name)}`,
    ),
    ...Object.entries(INDEXES).map(([name, columns]) => `create index ${name} on ${columns}`),
    ...search,
  ];
  for (const statement of statements) await sql.raw(statement).execute(db);
  if (isSqlite) await describeTypicalData(db);
};
