import assert from 'node:assert/strict';
import { test } from 'node:test';
import { API_ROUTES } from '../../src/app.js';
import { server } from '../support/api.js';
import { clientFor } from '../support/client.js';
import { callsOf, stockedFirm } from '../support/everyRoute.js';
import { PASSWORD } from '../support/firm.js';

const reference = await clientFor(server.url).get('/openapi.json');

const operationOf = (route) => {
  const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
  return reference.paths[path][method.toLowerCase()];
};

const resolve = (schema) =>
  schema.$ref ? reference.components.schemas[schema.$ref.split('/').at(-1)] : schema;

const FORMATS = {
  uuid: /^[\da-f-]{36}$/,
  decimal: /^-?\d+(\.\d+)?$/,
  date: /^\d{4}-\d\d-\d\d$/,
  'date-time': /^\d{4}-\d\d-\d\dT[\d:.]+Z$/,
};

const typeOf = (value) => {
  if (Array.isArray(value)) return 'array';
  return Number.isInteger(value) ? 'integer' : typeof value;
};

// Like objects count as one, wherever they stand.
const fieldKey = (schema, name) => `${name} of ${Object.keys(schema.properties)}`;

/** Holds that a value is just as described, and notes each field that it has `shown`. */
const check = (value, described, place, shown) => {
  const schema = resolve(described);
  if (value === null) return assert.ok(schema.nullable, `${place} is null`);
  assert.equal(typeOf(value), schema.type, place);
  if (schema.format) assert.match(value, FORMATS[schema.format], place);
  if (schema.enum) assert.ok(schema.enum.includes(value), `${place} is ${value}`);
  if (schema.items) for (const item of value) check(item, schema.items, `${place}[]`, shown);
  if (!schema.properties) return;
  for (const name of schema.required ?? []) assert.ok(name in value, `${place} lacks ${name}`);
  for (const [name, field] of Object.entries(value)) {
    assert.ok(schema.properties[name], `${place}.${name} is not in the reference`);
    shown.add(fieldKey(schema, name));
    check(field, schema.properties[name], `${place}.${name}`, shown);
  }
};

/** Every field that a schema describes, however deep. */
const fieldsIn = (schema) =>
  schema.items
    ? fieldsIn(schema.items)
    : Object.entries(schema.properties ?? {}).flatMap(([name, field]) => [
        fieldKey(schema, name),
        ...fieldsIn(field),
      ]);

test('the reference has every route, with the fields that it checks', () => {
  assert.equal(Object.values(reference.paths).flatMap(Object.keys).length, API_ROUTES.length);
  const { schema } = operationOf('POST /orders/:id/parts').requestBody.content['application/json'];
  assert.deepEqual(schema.required.sort(), ['item_id', 'qty']);
  assert.equal(schema.properties.item_id.format, 'uuid');
});

test('every reply has just the fields that the reference gives it', async () => {
  const firm = await stockedFirm();
  const { manager, worker, lineBodies } = firm;
  const shown = new Set();
  const schemas = Object.values(reference.components.schemas);
  const call = async (route, path, body, caller = manager) => {
    const reply = await caller.call(route.split(' ')[0], path, body);
    const described = operationOf(route).responses[reply.status];
    assert.ok(described, `${route}: ${reply.status} ${reply.body.message}`);
    const { schema } = described.content[reply.headers['content-type'].split(';')[0]];
    if (schema.format === 'binary') return;
    check(reply.body, schema, route, shown);
    schemas.push(schema);
  };

  // A completed order with lines fills the reports and a device's history.
  const done = await firm.startedOrder({ device: firm.order.device });
  for (const [kind, body] of Object.entries(lineBodies))
    await worker.post(`${done.path}/${kind}`, body);
  await firm.complete(done);
  const queued = { ...lineBodies.travel, queued_at: new Date().toISOString() };
  await call('POST /orders/:id/travel', `${done.path}/travel`, queued, worker);

  const invited = await manager.post('/users', callsOf(firm)['POST /users'][2]);
  const token = new URL(invited.invite_url).searchParams.get('token');
  const { order_date: today } = done;
  const calls = {
    ...callsOf(firm),
    'POST /auth/invite': [null, '/auth/invite', { token }],
    'POST /auth/accept-invite': [null, '/auth/accept-invite', { token, password: PASSWORD }],
    'GET /reports': [null, `/reports?from=${today}&to=${today}`],
    'POST /imports/stock': [
      null,
      '/imports/stock?preview=true',
      Buffer.from('sku,name,unit,price\nA,B,m,-1'),
    ],
  };
  for (const [route, [outcomes, path, body]] of Object.entries(calls)) {
    await call(route, path, body, outcomes?.startsWith('403') ? worker : manager);
  }

  assert.deepEqual(
    schemas.flatMap(fieldsIn).filter((field) => !shown.has(field)),
    [],
  );
});
