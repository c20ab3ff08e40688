import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import sharp from 'sharp';
import { LIMITS } from '../../../domain/limits.js';
import { completedOrder, signedOrder } from '../support/coreJob.js';
import { serveFirm, SQLITE } from '../support/stores.js';

const HEAP_CAP = { NODE_OPTIONS: '--max-old-space-size=192' };

/** Announces a body and sends none of it: the refusal must not wait for it. */
const announce = async ({ url, token }, method, path, bytes, type) => {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': type,
    'content-length': bytes,
  };
  const call = request(url + path, { method, headers, agent: false });
  call.flushHeaders();
  const [response] = await once(call, 'response');
  const body = await json(response);
  call.destroy();
  return { status: response.statusCode, body };
};

const assertRefused = ({ status, body }, expected, pattern) => {
  assert.equal(status, expected, body.message);
  assert.match(body.message, pattern);
};

test('past each limit comes a clear refusal, with the heap capped', async (t) => {
  const { firm } = await serveFirm(t, await SQLITE.make(t), { env: HEAP_CAP });
  const { manager, technician } = firm;
  const { path } = await signedOrder(firm, await firm.addItem());

  await t.test('bodies', async () => {
    for (const [method, route, limit, type] of [
      ['POST', '/customers', LIMITS.jsonBytes, 'application/json'],
      ['PUT', `${path}/signature`, LIMITS.signatureBytes, 'image/png'],
      ['POST', '/imports/stock', LIMITS.importBytes, 'text/csv'],
    ]) {
      assertRefused(await announce(manager, method, route, limit + 1, type), 413, /The limit is/);
    }
  });

  await t.test('text', async () => {
    const work_note = 'x'.repeat(LIMITS.noteLength + 1);
    assertRefused(await technician.call('PATCH', path, { work_note }), 400, /At most 10000/);
  });

  await t.test('pixels', async () => {
    const create = { width: 8000, height: 8000, channels: 3, background: 'white' };
    const png = await sharp({ create }).png().toBuffer();
    assertRefused(await technician.call('PUT', `${path}/signature`, png), 413, /4 megapixels/);
  });

  await t.test('lines on an order', async () => {
    const addLine = () => technician.call('POST', `${path}/travel`, { km: '1' });
    for (let lines = 1; lines < LIMITS.linesPerOrder; lines += 1) {
      assert.equal((await addLine()).status, 201);
    }
    assertRefused(await addLine(), 409, /at most 500 lines/);
  });

  await t.test('rows and cells of a file', async () => {
    for (const [filler, pattern] of [
      ['A,1\n', /at most 100000 rows/],
      [',', /longer than 100000 characters/],
    ]) {
      const file = Buffer.alloc(LIMITS.importBytes, filler).fill('name,price\n', 0, 11);
      assertRefused(await manager.call('POST', '/imports/services', file), 400, pattern);
    }
  });

  await t.test('a report’s period', async () => {
    const reply = await manager.call('GET', '/reports?from=1900-01-01&to=2199-12-31');
    assertRefused(reply, 400, /at most 20 years/);
  });

  assert.equal((await completedOrder(firm)).total, '132.00');
});
