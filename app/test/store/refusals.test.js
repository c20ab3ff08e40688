import { dismissEntry, retryEntry } from '../../src/store/outbox/attention';
import { addOne, cancelLine, stepLine } from '../../src/store/outbox/queueLines';
import { addTimeEntry, cancelTimeEntry } from '../../src/store/outbox/queueTime';
import { saveWorkNote, startOrder } from '../../src/store/outbox/queueWork';
import { Problem } from '../../src/utils/Problem';
import { newJob, outboxOf } from '../support/job';
import { phoneOf } from '../support/phone';
import { withStandIn } from '../support/standIn';

const standIn = withStandIn();

const hours = (person, start, end) => ({ user_id: person.id, date: '2027-03-02', start, end });

test('an overlapping time entry is kept as refused, and the line after it is sent', async () => {
  const { phone, id, service, technician, onServer } = await newJob(standIn);
  await phone.goOffline();
  await technician.post('/time-entries', hours(technician, '08:00', '12:00'));
  await phone.do(addTimeEntry(hours(technician, '11:00', '14:00')));
  await phone.do(addOne(id, 'services', service));
  await phone.goOnline();
  await phone.start();
  expect(outboxOf(phone)).toEqual(['time_entry refused time_overlap']);
  expect((await onServer()).services).toHaveLength(1);

  await phone.do(retryEntry(phone.outbox[0].id, { start: '12:00' }));
  await phone.idle();
  expect(phone.outbox).toEqual([]);
  expect((await technician.get('/time-entries')).items).toMatchObject([
    { minutes: 240 },
    { minutes: 120 },
  ]);
});

test('an overlap with an entry that the phone knows is refused at once', async () => {
  const { phone, technician } = await newJob(standIn);
  await technician.post('/time-entries', hours(technician, '08:00', '12:00'));
  await phone.do(addTimeEntry(hours(technician, '12:00', '13:00')));
  await expect(phone.do(addTimeEntry(hours(technician, '11:00', '11:30')))).rejects.toMatchObject({
    code: 'time_overlap',
    params: { start: '08:00', end: '12:00' },
  });
  await phone.idle();
});

/** A provider has added a part offline, and has lost the right to draw parts meanwhile. */
const jobWithRefusedPart = async () => {
  const job = await newJob(standIn);
  const provider = await job.addPerson({ role: 'external' });
  await job.manager.patch(job.path, { assignee_id: provider.id, parts_allowed: true });
  const other = await job.addOrder({ assignee_id: provider.id });
  const phone = await phoneOf(provider);
  await phone.goOffline();
  await phone.do(startOrder(job.id));
  const { lineId } = await phone.do(addOne(job.id, 'parts', job.item));
  await job.manager.patch(job.path, { parts_allowed: false });
  return { ...job, phone, lineId, other };
};

test('a refusal holds up only the completion of its own order', async () => {
  const { phone, id, other, service, path, manager, lineId, onServer } = await jobWithRefusedPart();
  await phone.do(stepLine(id, 'parts', lineId, 1));
  await phone.do(addOne(id, 'services', service));
  await phone.sign(id);
  await phone.do(startOrder(other.id));
  await phone.sign(other.id);
  await phone.goOnline();
  expect(outboxOf(phone)).toEqual(['add_line refused forbidden', 'finish waiting']);
  expect(phone.order(id)).toMatchObject({ total: '72.00', finish: { state: 'blocked' } });
  expect(phone.order(id).lines.parts).toMatchObject([{ qty: '2', syncState: 'refused' }]);
  expect((await manager.get(`/orders/${other.id}`)).status).toBe('completed');

  await manager.patch(path, { parts_allowed: true });
  await phone.do(retryEntry(lineId));
  await phone.idle();
  expect(await onServer()).toMatchObject({ status: 'completed', total: '108.00' });
});

test('dismissing a line that was signed for means signing again', async () => {
  const { phone, id, lineId, onServer } = await jobWithRefusedPart();
  await phone.sign(id);
  await phone.goOnline();
  await phone.do(dismissEntry(lineId));
  await phone.idle();
  expect(phone.order(id).finish.state).toBe('outdated');
  expect((await onServer()).status).toBe('in_progress');
});

test('cancelling a refused line settles it', async () => {
  const { phone, id, lineId } = await jobWithRefusedPart();
  await phone.goOnline();
  await phone.do(cancelLine(id, 'parts', lineId));
  await phone.idle();
  expect(phone.outbox).toEqual([]);
});

test('a write that the server fails on waits, and other orders go ahead', async () => {
  const { phone, id, service, addOrder, technician } = await newJob(standIn);
  const other = await addOrder({ assignee_id: technician.id });
  await phone.sync();
  const { network } = phone;
  phone.network = (request, session) =>
    request.url.endsWith('/start')
      ? Promise.reject(new Problem('server_error', { status: 500 }))
      : network(request, session);
  await phone.do(startOrder(id));
  await phone.do(addOne(id, 'services', service));
  await phone.do(addOne(other.id, 'services', service));
  await phone.sync();
  expect(phone.outbox.map((entry) => [entry.orderId, entry.status])).toEqual([
    [id, 'waiting'],
    [id, 'waiting'],
  ]);
});

test('lines still reach an order that was reassigned, and the technician is told', async () => {
  const { phone, id, path, service, manager, onServer } = await newJob(standIn);
  await phone.goOffline();
  await phone.do(addOne(id, 'services', service));
  await manager.patch(path, { assignee_id: manager.id });
  await phone.goOnline();
  expect(await onServer()).toMatchObject({ total: '72.00', late_lines: true });
  expect(phone.order(id)).toBeUndefined();
  expect(phone.outbox).toEqual([]);
  expect(phone.state.cache.notices[id].isGone).toBe(true);
});

test('work on an order that was cancelled meanwhile is kept aside or kept on the phone', async () => {
  const { phone, id, path, service, manager, onServer } = await newJob(standIn);
  await phone.goOffline();
  await phone.do(addOne(id, 'services', service));
  await phone.do(saveWorkNote(id, 'Flue checked'));
  await manager.post(`${path}/cancel`, { reason: 'Called off' });
  await phone.goOnline();
  expect(outboxOf(phone)).toEqual([
    'add_line kept_aside kept_aside',
    'work_note refused order_closed',
  ]);
  expect(phone.order(id)).toMatchObject({ status: 'cancelled', total: '0.00' });
  expect((await onServer()).timeline.at(-1).kind).toBe('kept_aside');
});

test('a time entry that was cancelled while it waited needs no attention if it is refused', async () => {
  const { phone, technician } = await newJob(standIn);
  await phone.goOffline();
  await technician.post('/time-entries', hours(technician, '08:00', '12:00'));
  await phone.do(addTimeEntry(hours(technician, '11:00', '14:00')));
  const [{ id, details }] = phone.outbox;
  await phone.do(cancelTimeEntry({ ...details, id }));
  await phone.goOnline();

  expect(phone.outbox).toEqual([]);
  expect((await technician.get('/time-entries')).items).toMatchObject([{ minutes: 240 }]);
});

test('the technician is told of a cancellation, though their late line is the last event', async () => {
  const { phone, id, service, manager } = await newJob(standIn);
  await phone.goOffline();
  await phone.do(addOne(id, 'services', service));
  await manager.post(`/orders/${id}/cancel`, { reason: 'Entered twice' });
  await phone.goOnline();

  expect(phone.state.cache.notices[id]).toMatchObject({ isGone: true });
});
