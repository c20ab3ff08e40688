import { fieldProblem } from '../../../domain/problems.js';
import { newServiceSchema, newStockItemSchema } from '../../../domain/schemas/catalog.js';
import { deviceFields, newCustomerSchema } from '../../../domain/schemas/customers.js';
import { validate } from '../../../domain/schemas/validate.js';
import {
  customerKey,
  deviceKey,
  importedId,
  importedPartId,
  serviceKey,
  stockKey,
  words,
} from './identity.js';

const DEVICE_FIELDS = Object.keys(deviceFields.fields);

const part = (schema, keyOf, blanks = {}) => ({ schema, keyOf, blanks });

const CUSTOMER = part(newCustomerSchema, customerKey, { phone: '', email: '' });
const DEVICE = part(
  deviceFields,
  deviceKey,
  Object.fromEntries(DEVICE_FIELDS.map((field) => [field, ''])),
);
const ITEM = part(newStockItemSchema, stockKey, { qty: '0', min_qty: '0' });
const SERVICE = part(newServiceSchema, serviceKey);

/** What one row holds: one record, and beside a customer perhaps a device. */
const PARTS = {
  customers: (values) =>
    DEVICE_FIELDS.some((field) => values[field]) ? [CUSTOMER, DEVICE] : [CUSTOMER],
  stock: () => [ITEM],
  services: () => [SERVICE],
};

const check = ({ schema, keyOf, blanks }, values) => {
  const input = {};
  for (const field in schema.fields)
    input[field] = values[field] || (blanks[field] ?? values[field]);
  const { value, problems } = validate(schema, input);
  return { keyOf, value, problems };
};

/** A later row about the same record may fill its blanks, but not contradict it. */
const merge = (entry, value) => {
  const problems = {};
  for (const [field, text] of Object.entries(value)) {
    const earlier = entry.value[field];
    if (!text || text === earlier) continue;
    if (!earlier) entry.value[field] = text;
    else if (words(text) !== words(earlier))
      problems[field] = fieldProblem('contradicts_row', { row: entry.row });
  }
  return problems;
};

/**
 * Gathers a file's rows into `entries`: each distinct record once, as `{ id, key, row, value }`, and
 * a customer with its `devices` in the same form. `add` gives a row's tidied values and its problems.
 */
export const entryCollector = (kind, companyId) => {
  const entries = [];
  const byId = new Map();

  const add = (row, values) => {
    const parts = PARTS[kind](values).map((each) => check(each, values));
    const tidied = Object.assign({}, values, ...parts.map(({ value }) => value));
    const problems = Object.assign({}, ...parts.map((each) => each.problems));
    if (Object.keys(problems).length > 0) return { tidied, problems };

    let owner;
    for (const { value, keyOf } of parts) {
      const key = keyOf(value);
      const id = owner ? importedPartId(owner.id, key) : importedId(companyId, kind, key);
      if (byId.has(id)) {
        Object.assign(problems, merge(byId.get(id), value));
      } else {
        byId.set(id, { id, key, row, value });
        (owner ? (owner.devices ??= []) : entries).push(byId.get(id));
      }
      owner = byId.get(id);
    }
    return { tidied, problems };
  };

  return { entries, add };
};
