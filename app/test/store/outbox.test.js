import { selectStock } from '../../src/store/cache/catalogSelectors';
import { addLine, addOne, cancelLine, stepLine } from '../../src/store/outbox/queueLines';
import { holdOrder, saveWorkNote, startOrder } from '../../src/store/outbox/queueWork';
import { signOut } from '../../src/store/session/signIn';
import { newJob, outboxOf } from '../support/job';
import { noSignal, Phone } from '../support/phone';
import { withStandIn } from '../support/standIn';

const standIn = withStandIn();

test('work done offline shows at once with its totals, and arrives in order', async () => {
  const { phone, id, item, service, onServer } = await newJob(standIn);
  await phone.goOffline();
  await phone.do(startOrder(id));
  await phone.do(addLine(id, 'parts', item, '2'));
  await phone.do(addOne(id, 'services', service));
  await phone.do(addLine(id, 'travel', null, '40'));
  await phone.do(saveWorkNote(id, ' Gasket replaced '));
  await phone.do(holdOrder(id, 'Nobody can sign'));
  const { digest } = phone.order(id);
  const expected = { status: 'in_progress', subtotal: '110.00', vat: '22.00', total: '132.00' };
  expect(phone.order(id)).toMatchObject({ ...expected, unsentCount: 6 });
  expect(phone.order(id).lines.parts[0].syncState).toBe('waiting');
  expect(selectStock(phone.state).byId.get(item.id).available).toBe('98');

  await phone.goOnline();
  const order = await onServer();
  expect(order).toMatchObject({ ...expected, digest, hold_reason: 'Nobody can sign' });
  expect(order.timeline.map((event) => event.kind).join()).toBe(
    'created,started,line_added,line_added,line_added,changed,held',
  );
  expect(phone.outbox).toEqual([]);
  expect(phone.order(id).lines.parts[0].syncState).toBe('sent');
  expect(selectStock(phone.state).byId.get(item.id).available).toBe('98');
});

test('a line whose reply is lost is sent again, and stored once', async () => {
  const { phone, id, service, onServer } = await newJob(standIn);
  await standIn.fault({ method: 'POST', path: '/services$', fault: 'lost_reply' });
  await phone.do(addOne(id, 'services', service));
  await phone.idle();
  expect(outboxOf(phone)).toEqual(['add_line waiting']);
  expect((await onServer()).services).toHaveLength(1);

  await phone.sync();
  expect((await onServer()).services).toHaveLength(1);
  expect(phone.order(id).services).toHaveLength(1);
  expect(phone.outbox).toEqual([]);
});

test('two queued lines outlive a restart and a 401, and arrive once after signing in', async () => {
  const { phone, id, item, service, technician, onServer } = await newJob(standIn);
  await phone.goOffline();
  await phone.do(addOne(id, 'parts', item));
  await phone.do(addOne(id, 'services', service));
  await phone.start();
  await standIn.fault({ method: 'POST', path: '/parts$', fault: '401' });
  await phone.goOnline();
  expect(phone.state.session).toMatchObject({
    user: null,
    signOutReason: { code: 'not_signed_in' },
  });

  await phone.signIn(technician);
  expect(await onServer()).toMatchObject({ parts: [{ qty: '1' }], services: [{ qty: '1' }] });
});

test('unsent work survives signing out, and only its author sends it', async () => {
  const { phone, id, service, technician, manager, onServer } = await newJob(standIn);
  await phone.goOffline();
  await phone.do(addOne(id, 'services', service));
  await phone.do(signOut());
  expect([...phone.disk.rows.keys()].map((key) => key.split('|')[0]).sort()).toEqual([
    'outbox',
    'session',
  ]);
  expect(phone.disk.rows.get('session')).not.toContain('token');

  phone.isOnline = true;
  await phone.signIn(manager);
  expect(phone.outbox).toEqual([]);
  expect((await onServer()).services).toEqual([]);
  await phone.do(signOut());
  await phone.signIn(technician);
  expect((await onServer()).services).toHaveLength(1);
});

test('a deactivated user is signed out', async () => {
  const { phone, manager, technician } = await newJob(standIn);
  await manager.patch(`/users/${technician.id}`, { active: false });
  await phone.sync();
  expect(phone.state.session).toMatchObject({
    token: null,
    signOutReason: { code: 'deactivated' },
  });
  expect(phone.state.cache.orders).toEqual({});
});

test.each(['portal', 'timeout'])('a %s is no answer: the line waits', async (fault) => {
  const { phone, id, service, onServer } = await newJob(standIn);
  const { network } = phone;
  phone.network = (request, session) => network({ ...request, timeout: 300 }, session);
  await standIn.fault({ method: 'POST', path: '/services$', fault });
  await phone.do(addOne(id, 'services', service));
  await phone.idle();
  expect(outboxOf(phone)).toEqual(['add_line waiting']);
  expect(phone.state.connection).toMatchObject({ isOnline: false, failedRounds: 1 });

  phone.network = network;
  await phone.sync();
  expect((await onServer()).services).toHaveLength(1);
});

test('a line that was sent stays in sight while the sync that would show it fails', async () => {
  const { phone, id, service } = await newJob(standIn);
  const { network } = phone;
  phone.network = (request, session) =>
    request.url === '/sync' ? noSignal() : network(request, session);
  await phone.do(addOne(id, 'services', service));
  await phone.idle();
  await phone.start();
  expect(phone.order(id)).toMatchObject({ total: '72.00', unsentCount: 0 });
});

test('fast taps each count, and Undo takes back a step or a cancellation', async () => {
  const { phone, id, item, onServer } = await newJob(standIn);
  const [{ lineId }] = await Promise.all([1, 2, 3].map(() => phone.do(addOne(id, 'parts', item))));
  expect(phone.order(id).parts).toMatchObject([{ qty: '3' }]);
  await phone.do((await phone.do(stepLine(id, 'parts', lineId, 1))).undo);
  const { undo } = await phone.do(cancelLine(id, 'parts', lineId));
  expect(phone.order(id).parts).toEqual([]);
  await phone.do(undo);
  await phone.sync();
  expect((await onServer()).parts).toMatchObject([{ qty: '3', item_id: item.id }]);
});

test('a line keeps the price that the phone showed', async () => {
  const { phone, id, item, manager, onServer } = await newJob(standIn);
  await phone.goOffline();
  await manager.patch(`/stock/${item.id}`, { price: '19.00' });
  await phone.do(addOne(id, 'parts', item));
  await phone.goOnline();
  expect((await onServer()).parts).toMatchObject([{ unit_price: '15.00' }]);
});

test('what the rules forbid is refused on the phone, and never queued', async () => {
  const { phone, id, item } = await newJob(standIn);
  await expect(phone.do(addLine(id, 'parts', item, '0'))).rejects.toMatchObject({
    fields: { qty: { code: 'not_positive' } },
  });
  await expect(phone.do(saveWorkNote(id, '鍋炉'))).rejects.toMatchObject({
    fields: { work_note: { code: 'unprintable' } },
  });
  expect(phone.outbox).toEqual([]);
});

test('with full storage a tap is refused, and what was queued is still sent', async () => {
  const { phone, id, item, service, onServer } = await newJob(standIn);
  await phone.goOffline();
  await phone.do(addOne(id, 'parts', item));
  phone.disk.isFull = true;
  await expect(phone.do(addOne(id, 'services', service))).rejects.toMatchObject({
    code: 'device_storage_full',
  });
  expect(phone.order(id).services).toEqual([]);

  await phone.goOnline();
  expect(await onServer()).toMatchObject({ parts: [{ qty: '1' }], services: [] });
  expect(phone.state.connection.isStorageFull).toBe(true);
  phone.disk.isFull = false;
  await phone.sync();
  expect(phone.state.connection.isStorageFull).toBe(false);
});

test('two tabs keep each other’s unsent work, and both may send it', async () => {
  const { phone: first, id, item, service, onServer } = await newJob(standIn);
  const second = await new Phone(first.disk).start();
  await first.goOffline();
  await second.goOffline();
  await first.do(addOne(id, 'parts', item));
  await second.do(addOne(id, 'services', service));
  await Promise.all([first.goOnline(), second.goOnline()]);
  expect(await onServer()).toMatchObject({ parts: [{ qty: '1' }], services: [{ qty: '1' }] });
  await first.sync();
  await second.sync();
  expect([first.order(id).total, second.order(id).total]).toEqual(['90.00', '90.00']);
  expect([...first.outbox, ...second.outbox]).toEqual([]);
});
