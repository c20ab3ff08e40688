import assert from 'node:assert/strict';
import { after } from 'node:test';
import { foundFirm, signOrder } from './firm.js';
import { createDatabase } from './postgres.js';
import { signaturePng } from './signatures.js';
import { startTestServer } from './testServer.js';

// Importing this gives a test file its server: on PostgreSQL if the runner started one.

const clusterUrl = process.env.TEST_POSTGRES_URL;
export const server = await startTestServer({
  databaseUrl: clusterUrl && (await createDatabase(clusterUrl)),
});
after(server.stop);

export const PNG = await signaturePng();

/** A firm, with `startedOrder(fields, worker)` and `complete(order, worker)` for its technician. */
export const newFirm = async (company) => {
  const firm = await foundFirm(server.url, { company });
  const startedOrder = async (fields, worker = firm.technician) => {
    const { id } = await firm.addOrder({ assignee_id: worker.id, ...fields });
    return { ...(await worker.post(`/orders/${id}/start`)), path: `/orders/${id}` };
  };
  const complete = async ({ id }, worker = firm.technician) =>
    worker.post(`/orders/${id}/complete`, await signOrder(worker, id, PNG));
  return { ...firm, startedOrder, complete };
};

/** Holds that a call is refused with this status and code, and gives the error. */
export const refusal = async (call, status, code) => {
  const error = await call.then(
    () => assert.fail(`Expected ${status} ${code}`),
    (failure) => failure,
  );
  assert.deepEqual([error.status, error.body?.code], [status, code], error.message);
  return error.body;
};

export const fieldRefusal = async (call, field, code) =>
  assert.equal((await refusal(call, 400, 'invalid_input')).fields[field]?.code, code);

export const assertFields = (record, expected) =>
  assert.deepEqual(
    Object.fromEntries(Object.keys(expected).map((key) => [key, record[key]])),
    expected,
  );

/** Sets the clock of the test and of the server until the test `t` ends, and gives a way to move it. */
export const setClock = (t, instant) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse(instant) });
  return (later) => t.mock.timers.setTime(Date.parse(later));
};
