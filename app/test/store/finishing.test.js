import { finishSigned, signAndFinish } from '../../src/store/outbox/queueFinish';
import { addLine, addOne } from '../../src/store/outbox/queueLines';
import { startOrder } from '../../src/store/outbox/queueWork';
import { openOrder } from '../../src/store/sync/syncNow';
import { newJob, outboxOf } from '../support/job';
import { phoneOf, SIGNATURE } from '../support/phone';
import { withStandIn } from '../support/standIn';

const standIn = withStandIn();

const startedJob = async (options) => {
  const job = await newJob(standIn, options);
  await job.phone.do(startOrder(job.id));
  await job.phone.do(addLine(job.id, 'parts', job.item, '2'));
  await job.phone.sync();
  return job;
};

const signedOffline = async (options) => {
  const job = await startedJob(options);
  await job.phone.goOffline();
  expect(await job.phone.sign(job.id)).toEqual({ outcome: 'waiting' });
  return job;
};

test('with a connection, signing completes the order', async () => {
  const { phone, id, onServer } = await startedJob();
  expect(await phone.sign(id, 'Łucja Čović')).toEqual({ outcome: 'completed' });
  expect(await onServer()).toMatchObject({ status: 'completed', signer_name: 'Łucja Čović' });
  expect(phone.disk.files.size).toBe(0);
  expect(phone.state.cache.notices).toEqual({});
});

test('a signature outlives a restart, a lost upload and a lost completion', async () => {
  const { phone, id, item, manager } = await signedOffline();
  await phone.start();
  expect(phone.order(id)).toMatchObject({ status: 'in_progress', finish: { state: 'waiting' } });
  await standIn.fault({ path: '/signature', fault: 'lost_reply' });
  await standIn.fault({ path: '/complete$', fault: 'lost_reply' });
  await phone.goOnline();
  await phone.sync();
  expect(outboxOf(phone)).toEqual(['finish waiting']);
  await phone.sync();
  expect(phone.order(id).status).toBe('completed');
  expect(phone.outbox).toEqual([]);
  expect((await manager.get(`/stock/${item.id}`)).qty).toBe('98');
});

test('a new due date, priority or warranty needs no new signature', async () => {
  const { phone, path, manager, onServer } = await signedOffline();
  await manager.patch(path, { due_date: '2031-01-01', priority: 'urgent', is_warranty: true });
  await phone.goOnline();
  expect(await onServer()).toMatchObject({ status: 'completed', total: '0.00' });
});

test('a line that the manager added meanwhile needs a new signature', async () => {
  const { phone, id, path, service, manager } = await signedOffline();
  await manager.post(`${path}/services`, { service_id: service.id, qty: 1 });
  await phone.goOnline();
  expect(phone.order(id)).toMatchObject({ status: 'in_progress', finish: { state: 'outdated' } });
  expect(await phone.sign(id)).toEqual({ outcome: 'completed' });
  expect(phone.outbox).toEqual([]);
  expect(phone.disk.files.size).toBe(0);
});

test('a line added on the phone after signing is sent first, so the order stays open', async () => {
  const { phone, id, service, onServer } = await signedOffline();
  await phone.do(addOne(id, 'services', service));
  expect(phone.order(id).finish.state).toBe('outdated');
  await phone.goOnline();
  expect(await onServer()).toMatchObject({ status: 'in_progress', total: '108.00' });
});

test('undoing that line makes the signature good again', async () => {
  const { phone, id, service, onServer } = await signedOffline();
  await phone.do((await phone.do(addOne(id, 'services', service))).undo);
  await phone.goOnline();
  expect(await onServer()).toMatchObject({ status: 'completed', total: '36.00' });
});

test('a signature for an order that changed under the pen is not taken', async () => {
  const { phone, id, service } = await startedJob();
  const signature = {
    pngBase64: SIGNATURE,
    signerName: 'Sample Signer',
    digest: phone.order(id).digest,
  };
  await phone.do(addOne(id, 'services', service));
  await expect(phone.do(signAndFinish(id, signature))).rejects.toMatchObject({
    code: 'signature_outdated',
  });
  await phone.idle();
});

describe('after a refusal for stock', () => {
  const restocked = async () => {
    const job = await startedJob({ item: { qty: '1' } });
    await expect(job.phone.sign(job.id)).rejects.toMatchObject({
      code: 'not_enough_stock',
      params: { item: 'Burner gasket' },
    });
    await job.manager.post(`/stock/${job.item.id}/movements`, { delta: 1, reason: 'receipt' });
    return job;
  };

  test('the technician finishes with the same signature', async () => {
    const { phone, id } = await restocked();
    expect(await phone.do(finishSigned(id))).toEqual({ outcome: 'completed' });
  });

  test('so can the manager, which clears the technician’s phone', async () => {
    const { phone, id, manager } = await restocked();
    const desk = await phoneOf(manager);
    desk.do(openOrder(id));
    await desk.idle();
    expect(desk.order(id).finish).toMatchObject({ state: 'refused', signerName: 'Sample Signer' });
    expect(await desk.do(finishSigned(id))).toEqual({ outcome: 'completed' });
    await phone.sync();
    expect(phone.outbox).toEqual([]);
  });
});
