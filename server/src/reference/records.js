import { DEVICE_TYPES } from '../../../domain/devices.js';
import { LANGUAGES } from '../../../domain/languages.js';
import { ORDER_STATUSES, PRIORITIES } from '../../../domain/orderStatus.js';
import { ROLES } from '../../../domain/roles.js';
import { MANUAL_MOVEMENT_REASONS } from '../../../domain/stock.js';
import { extended, freeForm, listOf, named, oneOf, record } from './shapes.js';

const role = oneOf(ROLES);
const type = oneOf(DEVICE_TYPES);
const warranty_status = oneOf(['active', 'expired']);

const Customer = record({
  id: 'id company_id',
  text: 'name phone email? address',
  flag: 'active',
  instant: 'created_at',
});

const Device = record(
  {
    id: 'id company_id customer_id',
    text: 'make model serial site_address access_note',
    date: 'install_date? warranty_end?',
    flag: 'active',
  },
  { type, warranty_status },
  { site_address: 'Empty if it stands at the customer’s address', warranty_status: 'As of today' },
);

const orderBasics = record(
  {
    id: 'id customer_id device_id assignee_id? pdf_key?',
    text: 'number description hold_reason? short_item?',
    date: 'due_date',
    instant: 'received_at? completed_at?',
    decimal: 'subtotal vat total',
    flag: 'delayed is_warranty late_lines',
  },
  { status: oneOf(ORDER_STATUSES), priority: oneOf(PRIORITIES) },
  {
    pdf_key: 'Set once there is a service record',
    short_item: 'The part whose shortage refused the completion',
    received_at: 'When the assignee’s device got it',
    late_lines: 'Lines came after it was reassigned or closed, and no manager has reviewed them',
  },
);

const OrderRow = extended(
  orderBasics,
  { text: '[work_note]' },
  {
    customer: record({ text: 'name address' }),
    device: record({ text: 'site_address' }, { type }),
    'assignee?': record({ text: 'name', flag: 'active' }),
  },
  { work_note: 'In a device’s history only' },
);

const Order = extended(
  orderBasics,
  {
    id: 'company_id created_by',
    text: 'work_note cancel_reason? signature_key? signer_name? digest',
    date: 'order_date',
    instant: 'created_at started_at?',
    decimal: 'vat_rate last_km?',
    count: 'revision',
    flag: 'parts_allowed signed',
  },
  {
    customer: named('Customer'),
    device: extended(Device, {}, { history: listOf(named('OrderRow')) }),
    'assignee?': record({ id: 'id', text: 'name', flag: 'active' }, { role }),
    parts: listOf(named('PartLine')),
    services: listOf(named('ServiceLine')),
    travel: listOf(named('TravelLine')),
    timeline: listOf(named('Event')),
    warranty_status,
  },
  {
    digest: 'Of all that a signature covers',
    last_km: 'The trip of the last visit to this site',
    signed: 'Whether a signature covers the order as it stands',
    warranty_status: 'As of the order date',
  },
);

/** The records that several replies hold, by their name in the reference. */
export const RECORDS = {
  Company: record(
    {
      id: 'id',
      text: 'name currency? time_zone address phone vat_number',
      decimal: 'vat_rate km_rate',
      flag: 'set_up has_orders',
    },
    { language: oneOf(LANGUAGES) },
  ),
  User: record(
    {
      id: 'id company_id',
      text: 'email name',
      decimal: 'hourly_rate?',
      flag: 'active has_password',
    },
    { role },
  ),
  Customer,
  CustomerWithDevices: extended(Customer, {}, { devices: listOf(named('Device')) }),
  Device,
  DeviceInFull: extended(
    Device,
    {},
    {
      customer: named('Customer'),
      history: listOf(named('OrderRow')),
      open_orders: listOf(named('OrderRow')),
    },
  ),
  Service: record({ id: 'id', text: 'name', decimal: 'price', count: 'use_count', flag: 'active' }),
  StockItem: record(
    {
      id: 'id',
      text: 'sku name unit',
      decimal: 'qty reserved min_qty price',
      count: 'use_count',
      flag: 'active low',
    },
    {},
    { reserved: 'On open orders, and still part of `qty`' },
  ),
  Movement: record(
    {
      id: 'id item_id order_id? user_id?',
      text: 'note order_number? user_name?',
      decimal: 'delta',
      instant: 'at',
    },
    { reason: oneOf([...MANUAL_MOVEMENT_REASONS, 'order']) },
  ),
  OrderRow,
  Order,
  PartLine: record({
    id: 'id order_id item_id',
    text: 'name sku unit',
    decimal: 'qty unit_price amount',
  }),
  ServiceLine: record({
    id: 'id order_id service_id',
    text: 'name',
    decimal: 'qty unit_price amount',
  }),
  TravelLine: record({ id: 'id order_id', decimal: 'km rate cost' }),
  Event: record(
    { id: 'id user_id', text: 'user_name kind', instant: 'at' },
    { details: freeForm('What changed, for showing to people. It depends on the `kind`') },
    { kind: 'Such as `created`, `line_added`, `signed` or `completed`' },
  ),
  TimeEntry: record({
    id: 'id user_id order_id?',
    date: 'date',
    text: 'start end order_number?',
    count: 'break_min minutes',
    flag: 'cancelled',
  }),
  PayrollRun: record(
    { id: 'id company_id pdf_key', text: 'kind month', instant: 'created_at' },
    {
      people: listOf(
        record({
          id: 'id',
          text: 'name',
          count: 'days minutes',
          decimal: 'hours hourly_rate? pay?',
        }),
      ),
    },
  ),
};
