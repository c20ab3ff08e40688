import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../../../domain/limits.js';
import { API_ROUTES } from '../../src/app.js';
import { fieldRefusal, newFirm, refusal } from '../support/api.js';
import { callsOf, stockedFirm } from '../support/everyRoute.js';

const AWKWARD = [
  ...['', ' ', '\0', '\ud800', '%', "' or 1=1 --", '1 2', '1,5', '1e400', '-0', 'NaN', '٣'],
  ...['2027-02-31', '0000-00-00', '9999-12-31', '2027-13', '24:01', '2027-01-01T99:00:00Z'],
  ...['x'.repeat(3000), '9'.repeat(29), randomUUID(), '+25:00', 'WyJvcmRlcnMucG9zaXRpb24iXQ'],
  ...[
    null,
    true,
    0,
    -1,
    1e21,
    1e-9,
    0.1 + 0.2,
    [],
    [[]],
    ['a'],
    {},
    { constructor: 1 },
    { length: 5 },
  ],
];
const anyValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...AWKWARD) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 1, stringUnit: 'binary' }) },
);

const spoiled = (schema) =>
  fc.dictionary(fc.constantFrom(...Object.keys(schema?.fields ?? { constructor: 1 })), anyValue, {
    maxKeys: 2,
    noNullPrototype: true,
  });

const withQuery = (path, values) => {
  const url = new URL(path, 'http://server');
  for (const [name, value] of Object.entries(values)) {
    url.searchParams.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return url.pathname + url.search;
};

test('malformed input on any route never gives a server error', async () => {
  const firm = await stockedFirm();
  const calls = callsOf(firm);
  for (const route of API_ROUTES.filter(({ route }) => !/logout|password/.test(route))) {
    const [, path, body] = calls[route.route];
    const method = route.route.split(' ')[0];
    const spoiledBody = route.body
      ? fc.oneof(
          { weight: 9, arbitrary: spoiled(route.body).map((bad) => ({ ...body, ...bad })) },
          { weight: 1, arbitrary: anyValue },
        )
      : fc.oneof(fc.uint8Array(), anyValue);
    const holds = async (badBody, badQuery) => {
      const sent = method === 'GET' ? undefined : badBody;
      const reply = await firm.manager.call(method, withQuery(path, badQuery), sent);
      assert.ok(reply.status < 500, `${route.route} gave ${reply.status}`);
      if (reply.status >= 400) assert.ok(reply.body.code && reply.body.message, route.route);
    };
    await fc.assert(fc.asyncProperty(spoiledBody, spoiled(route.query), holds), {
      seed: 2027,
      numRuns: 40,
    });
  }
});

test('a refusal names each field and its cause', async () => {
  const { manager, addItem, addOrder, addCustomer } = await newFirm();
  const error = await refusal(
    addItem({ price: '1.234', min_qty: '1 2', colour: 'red' }),
    400,
    'invalid_input',
  );
  assert.deepEqual(Object.keys(error.fields).sort(), ['colour', 'min_qty', 'price']);
  assert.match(error.message, /price: At most 2 decimals/);
  await fieldRefusal(addOrder({ due_date: '2027-02-31' }), 'due_date', 'not_a_date');
  await fieldRefusal(addCustomer({ name: '暖房' }), 'name', 'unprintable');
  await fieldRefusal(newFirm({ time_zone: '+02:00' }), 'time_zone', 'not_a_time_zone');
  await fieldRefusal(manager.get('/orders?status=finished'), 'status', 'not_a_choice');
  await fieldRefusal(manager.get('/orders?cursor=abc'), 'cursor', 'not_a_cursor');
  await fieldRefusal(manager.get('/orders?limit=501'), 'limit', 'too_big');
  assert.deepEqual((await manager.get('/stock')).items, []);
});

test('an unreadable request gets an error in the usual shape', async () => {
  const { manager } = await newFirm();
  const send = (method, path, text, type = 'application/json') =>
    manager.call(method, path, text && Buffer.from(text), { 'content-type': type });
  const inLatin1 = Buffer.from('{"name":"Müller","address":"Mill Lane"}', 'latin1');
  const cases = [
    [400, 'malformed_request', send('POST', '/customers', '{"name":')],
    [400, 'malformed_request', send('POST', '/customers', '{"__proto__":{}}')],
    [400, 'malformed_request', send('POST', '/customers', 'name=x', 'text/plain')],
    [400, 'malformed_request', send('POST', '/customers', inLatin1)],
    [413, 'too_large', send('POST', '/customers', `"${'x'.repeat(LIMITS.jsonBytes)}"`)],
    [400, 'malformed_request', send('GET', '/orders/%E0%A4%A')],
    [404, 'not_found', send('GET', '/orders/%00')],
    [404, 'not_found', send('DELETE', `/users/${manager.id}`)],
  ];
  for (const [status, code, call] of cases) {
    const reply = await call;
    assert.deepEqual([reply.status, reply.body.code], [status, code]);
  }
});
