import { randomUUID } from 'node:crypto';
import { todayIn } from '../../../domain/calendar.js';
import { clientFor } from './client.js';

export const PASSWORD = 'sample-password';

export const COMPANY = {
  name: 'Sample Heating',
  currency: 'EUR',
  vat_rate: '20',
  km_rate: '0.50',
  time_zone: 'UTC',
};

export const sampleEmail = () => `sample-${randomUUID().slice(0, 13)}@example.com`;

export const tokenOf = (link) => new URL(link).searchParams.get('token');

/** Uses an invite link, and gives a client that also holds the user's fields and `password`. */
export const acceptInvite = async (url, link, fields) => {
  const { token, user } = await clientFor(url).post('/auth/accept-invite', {
    token: tokenOf(link),
    password: PASSWORD,
    ...fields,
  });
  return { ...user, password: PASSWORD, ...clientFor(url, token) };
};

/** Builders on a manager's client. Each takes the fields that differ from a plain sample. */
const buildersFor = (manager) => {
  const addPerson = async (fields) => {
    const person = { email: sampleEmail(), name: 'Sample Technician', role: 'internal', ...fields };
    return acceptInvite(manager.url, (await manager.post('/users', person)).invite_url);
  };

  const addCustomer = (fields) =>
    manager.post('/customers', {
      name: 'Sample Bakery',
      phone: '020 7946 0101',
      address: '3 Mill Lane, Sampleton',
      ...fields,
    });

  const addDevice = async (fields = {}) =>
    manager.post('/devices', {
      type: 'boiler',
      make: 'Sampletherm',
      model: 'Combi 28',
      serial: 'SMP-48210',
      ...fields,
      customer_id: fields.customer_id ?? (await addCustomer()).id,
    });

  const addItem = (fields) =>
    manager.post('/stock', {
      sku: `SKU-${randomUUID().slice(0, 8)}`,
      name: 'Burner gasket',
      unit: 'pcs',
      qty: '100',
      min_qty: '0',
      price: '15.00',
      ...fields,
    });

  const addService = (fields) =>
    manager.post('/services', { name: 'Annual service', price: '60.00', ...fields });

  /** On a new customer and device, unless `device` is given. */
  const addOrder = async ({ device, ...fields } = {}) => {
    const { id, customer_id } = device ?? (await addDevice());
    return manager.post('/orders', {
      customer_id,
      device_id: id,
      description: 'No hot water',
      priority: 'normal',
      due_date: todayIn('UTC'),
      ...fields,
    });
  };

  return { addPerson, addCustomer, addDevice, addItem, addService, addOrder };
};

/**
 * A company that is set up, with its `manager`, one `technician` and the builders. Without a
 * manager's `link`, the server must be the stand-in.
 */
export const foundFirm = async (url, { link, company } = {}) => {
  const invite = link ?? (await clientFor(url).post('/test/companies')).invite_url;
  const manager = await acceptInvite(url, invite, { name: 'Sample Manager', email: sampleEmail() });
  await manager.put('/company', { ...COMPANY, ...company });
  const builders = buildersFor(manager);
  return { manager, technician: await builders.addPerson(), ...builders };
};

/** Signs an order as it stands with a PNG, and gives the body that completes it. */
export const signOrder = async (client, orderId, png) => ({
  ...(await client.put(`/orders/${orderId}/signature`, png)),
  signer_name: 'Sample Signer',
});
