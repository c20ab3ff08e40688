import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, fieldRefusal, newFirm, refusal } from '../support/api.js';
import { pdfText } from '../support/pdf.js';

const log = (person, start, end, fields) =>
  person.post('/time-entries', { date: '2027-03-01', start, end, break_min: 0, ...fields });

test('entries may touch but not overlap, and a cancelled one frees its time', async () => {
  const { manager, technician } = await newFirm();
  const morning = await log(technician, '08:00', '12:00');
  const { message } = await refusal(log(technician, '11:00', '14:00'), 409, 'time_overlap');
  assert.match(message, /08:00 to 12:00/);
  await log(technician, '12:00', '15:00');
  await log(manager, '08:00', '12:00');
  await technician.post(`/time-entries/${morning.id}/cancel`);
  await log(technician, '09:00', '12:00');
  assert.deepEqual(
    (await technician.get('/time-entries')).items.map(({ start }) => start),
    ['09:00', '12:00'],
  );
});

test('of overlapping entries sent at once, one is kept', async () => {
  const { technician } = await newFirm();
  const results = await Promise.allSettled(
    ['08', '09', '10', '11'].map((hour) => log(technician, `${hour}:00`, '12:00')),
  );
  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 1);
});

test('an entry ends after it starts, spans at most 16 hours and outlasts its break', async () => {
  const { technician } = await newFirm();
  await fieldRefusal(log(technician, '12:00', '12:00'), 'end', 'end_not_after_start');
  await fieldRefusal(log(technician, '07:59', '24:00', { break_min: 60 }), 'end', 'span_too_long');
  await fieldRefusal(
    log(technician, '08:00', '09:00', { break_min: 60 }),
    'break_min',
    'break_too_long',
  );
  await fieldRefusal(
    log(technician, '08:00', '09:00', { break_min: -1 }),
    'break_min',
    'too_small',
  );
  assert.equal((await log(technician, '08:00', '24:00', { break_min: 45 })).minutes, 915);
});

test('a manager enters hours for a technician, but not for a provider', async () => {
  const { manager, technician, addPerson, startedOrder } = await newFirm();
  const order = await startedOrder();
  const entry = await log(manager, '08:00', '09:00', {
    user_id: technician.id,
    order_id: order.id,
  });
  assertFields(entry, { user_id: technician.id, order_number: order.number });
  const provider = await addPerson({ role: 'external' });
  await refusal(log(manager, '08:00', '09:00', { user_id: provider.id }), 403, 'forbidden');
  await refusal(log(technician, '10:00', '11:00', { user_id: manager.id }), 404, 'not_found');
});

test('payroll counts a month’s hours, rounds pay once, and keeps each run as it was', async () => {
  const { manager, addPerson } = await newFirm();
  const fitter = await addPerson({ name: 'Sample Fitter', hourly_rate: '20.01' });
  for (const date of ['02-28', '03-01', '03-02', '03-03', '03-31', '04-01']) {
    await log(fitter, '08:00', '16:30', { date: `2027-${date}`, break_min: 30 });
  }
  const run = () => manager.post('/reports/payroll', { month: '2027-03' });
  const first = await run();
  assertFields(first.people[0], { name: 'Sample Fitter', days: 4, hours: '32', pay: '640.32' });
  assertFields(first.people[1], { name: 'Sample Technician', hours: '0', pay: null });
  const pdf = await manager.get(`/reports/${first.id}/pdf`);
  assert.match(await pdfText(pdf), /Sample Fitter.*32 h/);

  for (const hour of [17, 18]) await log(fitter, `${hour}:00`, `${hour}:01`);
  await manager.patch(`/users/${fitter.id}`, { role: 'external', active: false, hourly_rate: 10 });
  assertFields((await run()).people[0], { days: 4, minutes: 1922, pay: '320.33' });
  assert.deepEqual((await manager.get('/reports/payroll')).items[1], first);
  assert.deepEqual(await manager.get(`/reports/${first.id}/pdf`), pdf);
});
