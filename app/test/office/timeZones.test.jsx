/** @jest-environment-options { "timeZone": "Pacific/Honolulu" } */
import { screen, waitFor } from '@testing-library/react-native';
import { todayIn, wallClock } from '../../../domain/calendar.js';
import { signOrder } from '../../../server/test/support/firm.js';
import { SIGNATURE } from '../support/phone';
import { pickDate, pickTime } from '../support/pickers';
import { renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { addEntry } from '../support/timeSheet';
import { openFromMenu, tap } from '../support/user';

// The company's clock is a whole day ahead of the phone's, and the server stands between them.
const COMPANY_ZONE = 'Pacific/Kiritimati';
const standIn = withStandIn({ TZ: 'Asia/Kolkata' });
const newFirm = () => standIn.newFirm({ time_zone: COMPANY_ZONE });

test('the phone stands at UTC−10', () => {
  expect(new Date().getTimezoneOffset()).toBe(600);
});

test('a week over New Year is one week', async () => {
  const { technician } = await newFirm();
  await technician.post('/time-entries', { date: '2026-12-31', start: '08:00', end: '16:00' });
  await renderApp(technician);
  await openFromMenu('Time sheet');

  await addEntry({ date: '2027-01-02', start: '08:00', end: '12:00' });

  await screen.findByText('Total: 12 h');
  expect(screen.getByText('28 Dec 2026 – 3 Jan 2027')).toBeOnTheScreen();
});

test('hours past 24 stay hours', async () => {
  const { technician } = await newFirm();
  for (const date of ['2026-03-02', '2026-03-03', '2026-03-04']) {
    await technician.post('/time-entries', { date, start: '08:00', end: '16:00' });
  }
  await renderApp(technician);
  await openFromMenu('Time sheet');

  await addEntry({ date: '2026-03-08', start: '08:00', end: '16:00' });

  await screen.findByText('Total: 32 h');
});

test('a warranty’s last day is shown, picked and stored as that day', async () => {
  const { manager, addDevice } = await newFirm();
  const { id } = await addDevice({ warranty_end: '2027-06-30' });
  await renderApp(manager);
  await openFromMenu('Customers');
  await tap(/Sample Bakery/);
  await tap(/Sampletherm Combi 28/);
  await screen.findByText('30 Jun 2027');

  await tap('Edit device');
  const openedOn = await pickDate('Warranty end', '2027-07-01');
  await tap('Save');

  expect(openedOn.toDateString()).toBe('Wed Jun 30 2027');
  await screen.findByText('Saved');
  expect(await manager.get(`/devices/${id}`)).toMatchObject({ warranty_end: '2027-07-01' });
});

test('a new entry is on the company’s today', async () => {
  const { technician } = await newFirm();
  await renderApp(technician);
  await openFromMenu('Time sheet');

  await addEntry({ start: '08:00', end: '09:00' });

  await screen.findByRole('button', { name: 'Cancel the entry 08:00–09:00' });
  const { items } = await technician.get('/time-entries');
  expect(items).toMatchObject([{ date: todayIn(COMPANY_ZONE) }]);
});

test('the entry offered after a completion starts when the order did, by the company’s clock', async () => {
  const { technician, addOrder } = await newFirm();
  const { id, number } = await addOrder({ assignee_id: technician.id });
  const { started_at: startedAt } = await technician.post(`/orders/${id}/start`);
  await technician.post(
    `/orders/${id}/complete`,
    await signOrder(technician, id, Buffer.from(SIGNATURE, 'base64')),
  );
  const { date, time } = wallClock(COMPANY_ZONE, startedAt);
  await renderApp(technician);
  await openFromMenu('Orders');
  await tap(new RegExp(number));

  await tap('Log my time');
  await screen.findByRole('button', { name: `Start: ${time}` });
  await pickTime('Start', '08:00');
  await pickTime('End', '09:00');
  await tap('Save');

  await waitFor(async () =>
    expect((await technician.get('/time-entries')).items).toMatchObject([{ date, order_id: id }]),
  );
});
