import { ROLES } from '../../../domain/roles.js';
import { IMPORT_KINDS } from '../../../domain/schemas/imports.js';
import { RECORDS } from './records.js';
import { extended, freeForm, ID, listOf, named, oneOf, record, TEXT } from './shapes.js';

const role = oneOf(ROLES);

const NOTHING = record({});

const page = (item) => record({ text: 'next_cursor?' }, { items: listOf(item) });

const SIGNED_IN = record({ text: 'token' }, { user: named('User'), company: named('Company') });

const INVITED = extended(RECORDS.User, { text: 'invite_url' });

const SYNC = record(
  { text: 'cursor', flag: 'changed [full]' },
  {
    '[user]': named('User'),
    '[company]': named('Company'),
    '[order_ids]': listOf(ID),
    '[orders]': listOf(named('Order')),
    '[stock]': listOf(named('StockItem')),
    '[services]': listOf(named('Service')),
  },
  {
    changed: 'If false, only the `cursor` comes with it',
    full: 'Whether this replaces all that the device holds',
    order_ids: 'Every order to hold. `orders` has those that changed',
  },
);

const FIGURES = record({
  count: 'orders',
  decimal: 'turnover vat earnings warranty_cost travel_cost km',
});

const USE = record({ id: 'id', text: 'name', decimal: 'qty amount' });

const REPORT = extended(
  FIGURES,
  { date: 'from to' },
  {
    parts: listOf(extended(USE, { text: 'sku unit' })),
    services: listOf(USE),
    months: listOf(extended(FIGURES, { text: 'month' })),
    technicians: listOf(
      record(
        {
          id: 'id',
          text: 'name',
          flag: 'active',
          count: 'orders minutes',
          decimal: 'hours turnover km',
        },
        { role },
      ),
    ),
  },
);

const IMPORT = record(
  { count: 'rows created unchanged error_count', text: 'encoding?' },
  {
    columns: listOf(TEXT),
    ignored_columns: listOf(TEXT),
    sample: listOf(
      freeForm('One of the first rows: its `row`, and its `columns` as they were read'),
    ),
    errors: listOf(
      record(
        { count: 'row?', text: 'column? code message' },
        { '[params]': freeForm('The values that the message names') },
      ),
    ),
  },
  { created: 'The rows that add something', errors: 'The first 100' },
);

const each = (routes, shape) => Object.fromEntries(routes.map((route) => [route, shape]));

const ofRecords = (path, name, listed = name) => ({
  [`GET ${path}`]: page(named(listed)),
  ...each([`POST ${path}`, `GET ${path}/:id`, `PATCH ${path}/:id`], named(name)),
});

const LINES = { parts: 'PartLine', services: 'ServiceLine', travel: 'TravelLine' };

const LINE_REPLIES = Object.assign(
  ...Object.entries(LINES).map(([kind, name]) => ({
    [`POST /orders/:id/${kind}`]: named(name),
    ...each(
      [`PATCH /orders/:id/${kind}/:line`, `POST /orders/:id/${kind}/:line/cancel`],
      extended(RECORDS[name], { flag: 'cancelled' }),
    ),
  })),
);

/** What the routes that can answer 202 give then. */
export const KEPT_ASIDE_REPLIES = each(Object.keys(LINE_REPLIES), record({ flag: 'kept_aside' }));

const ORDER_ACTIONS = ['start', 'hold', 'resume', 'cancel', 'reviewed', 'complete'];

/** What each route that answers in JSON gives when it succeeds. A test holds the server to it. */
export const REPLIES = {
  'GET /health': record({ text: 'status' }),
  'GET /openapi.json': freeForm('OpenAPI 3.0'),
  ...each(['POST /auth/login', 'POST /auth/accept-invite'], SIGNED_IN),
  'POST /auth/invite': record({ text: 'email? name? company_name?' }),
  ...each(['POST /auth/logout', 'POST /auth/password', 'POST /orders/received'], NOTHING),
  ...each(['GET /company', 'PUT /company'], named('Company')),
  'GET /time-zones': record({}, { items: listOf(TEXT) }),
  ...each(['GET /me', 'GET /users/:id'], named('User')),
  'GET /users': page(named('User')),
  ...each(['POST /users', 'POST /users/:id/invite'], INVITED),
  'PATCH /users/:id': extended(RECORDS.User, {}, { open_orders: listOf(named('OrderRow')) }),
  ...ofRecords('/customers', 'CustomerWithDevices'),
  ...ofRecords('/devices', 'DeviceInFull', 'Device'),
  ...ofRecords('/services', 'Service'),
  ...ofRecords('/stock', 'StockItem'),
  'GET /stock/:id/movements': page(named('Movement')),
  'POST /stock/:id/movements': named('Movement'),
  ...ofRecords('/orders', 'Order', 'OrderRow'),
  ...each(
    ORDER_ACTIONS.map((action) => `POST /orders/:id/${action}`),
    named('Order'),
  ),
  ...LINE_REPLIES,
  'PUT /orders/:id/signature': record({ text: 'signature_key' }),
  'POST /orders/reassign': page(named('OrderRow')),
  'GET /workload': page(
    record({ id: 'id', text: 'name', count: 'open urgent due_on_date' }, { role }),
  ),
  'GET /sync': SYNC,
  'GET /time-entries': page(named('TimeEntry')),
  ...each(['POST /time-entries', 'POST /time-entries/:id/cancel'], named('TimeEntry')),
  'GET /dashboard': record({
    count: 'active urgent delayed completed low_stock attention',
    decimal: 'earnings km travel_cost',
    flag: 'has_orders',
  }),
  'GET /reports': REPORT,
  'GET /reports/payroll': page(named('PayrollRun')),
  'POST /reports/payroll': named('PayrollRun'),
  ...each(
    IMPORT_KINDS.map((kind) => `POST /imports/${kind}`),
    IMPORT,
  ),
  'POST /imports/customers': extended(IMPORT, { count: 'customers_created devices_created' }),
};
