import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { addDays, todayIn, weekOf } from '../../../domain/calendar.js';
import { pickTime, select } from '../support/pickers';
import { goOffline, goOnline, renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { addEntry, entriesOf } from '../support/timeSheet';
import { fillIn, gone, openFromMenu, tap } from '../support/user';

const standIn = withStandIn();
const today = todayIn('UTC');

const openSheet = async (person, total = '0 h') => {
  await renderApp(person);
  await openFromMenu('Time sheet');
  await screen.findByText(`Total: ${total}`);
};

const expectEntries = (person, entries) =>
  waitFor(async () => expect(await entriesOf(person)).toEqual(entries));

test('each rule of an entry is explained, and an entry may end at 24:00', async () => {
  const { technician } = await standIn.newFirm();
  await openSheet(technician);

  await addEntry({ start: '09:00', end: '08:00' });
  await screen.findByText('The end must be after the start');
  await pickTime('Start', '07:59');
  await pickTime('End', '00:00');
  await screen.findByText('An entry may not exceed 16 hours');
  await pickTime('Start', '22:00');
  await fillIn({ 'Break (minutes)': '120' });
  await screen.findByText('The break must be shorter than the entry');
  await fillIn({ 'Break (minutes)': '15' });
  await tap('Save');

  await screen.findByText('Total: 1 h 45 min');
  await expectEntries(technician, [`${today} 22:00 24:00 105`]);
});

test('a wrong entry is cancelled, and frees its hours', async () => {
  const { technician } = await standIn.newFirm();
  await technician.post('/time-entries', { date: today, start: '08:00', end: '12:00' });
  await openSheet(technician, '4 h');

  await tap('Cancel the entry 08:00–12:00');
  await tap('Cancel entry');
  await screen.findByText('Total: 0 h');
  await addEntry({ start: '09:00', end: '12:00' });

  await screen.findByText('Total: 3 h');
  await expectEntries(technician, [`${today} 09:00 12:00 180`]);
});

test('an entry with its order is made offline, and sent on reconnecting', async () => {
  const { technician, addOrder } = await standIn.newFirm();
  const order = await addOrder({ assignee_id: technician.id });
  await openSheet(technician);
  await goOffline();

  await tap('Add entry');
  await pickTime('Start', '08:00');
  await pickTime('End', '10:30');
  await tap('Order: No order');
  await tap(new RegExp(order.number));
  await tap('Save');
  await screen.findByText('Waiting to be sent');
  expect(screen.getByText('Total: 2 h 30 min')).toBeOnTheScreen();

  await goOnline();
  await gone('Waiting to be sent');
  expect((await technician.get('/time-entries')).items).toMatchObject([{ order_id: order.id }]);
});

test('a week that could not be loaded shows its unsent entries, and no total', async () => {
  const { technician } = await standIn.newFirm();
  const date = addDays(weekOf(today).from, -7);
  await technician.post('/time-entries', { date, start: '08:00', end: '12:00' });
  await openSheet(technician);
  await goOffline();

  await addEntry({ date, start: '13:00', end: '14:00' });

  await screen.findByText(/shows only the entries that wait on this device/);
  expect(screen.getByText('Total: —')).toBeOnTheScreen();
  await goOnline();
  await screen.findByText('Total: 5 h');
});

test('this week’s hours show offline, though the sheet was never opened', async () => {
  const { technician } = await standIn.newFirm();
  await technician.post('/time-entries', { date: today, start: '08:00', end: '12:00' });
  await renderApp(technician);
  await waitFor(async () => expect(`${await AsyncStorage.getAllKeys()}`).toMatch('time-entries'));
  await goOffline();

  await openFromMenu('Time sheet');

  await screen.findByText('Total: 4 h');
});

test('a manager sees and enters a technician’s hours', async () => {
  const { manager, technician } = await standIn.newFirm();
  await technician.post('/time-entries', { date: today, start: '08:00', end: '12:00' });
  await openSheet(manager);

  await select('Person', 'Sample Technician');
  await screen.findByText('Total: 4 h');
  await addEntry({ start: '12:00', end: '15:00' });

  await screen.findByText('Total: 7 h');
  await expectEntries(technician, [`${today} 08:00 12:00 240`, `${today} 12:00 15:00 180`]);
});

test('a provider has no time sheet and no warehouse', async () => {
  const { addPerson } = await standIn.newFirm();
  await renderApp(await addPerson({ role: 'external' }));
  await tap('Open menu');
  await screen.findByRole('link', { name: 'Settings' });
  expect(screen.queryByRole('link', { name: /Time sheet|Warehouse|Reports|Users/ })).toBeNull();
});

test('offline, a sent entry and a waiting one are cancelled and entered again', async () => {
  const { technician } = await standIn.newFirm();
  await technician.post('/time-entries', { date: today, start: '08:00', end: '12:00' });
  await openSheet(technician, '4 h');
  await goOffline();
  await addEntry({ start: '13:00', end: '18:00' });
  await screen.findByText('Total: 9 h');

  await tap('Cancel the entry 13:00–18:00');
  await tap('Cancel entry');
  await gone('Cancel this entry?');
  await tap('Cancel the entry 08:00–12:00');
  await tap('Cancel entry');
  await gone('Cancel this entry?');
  await addEntry({ start: '09:00', end: '15:00' });
  await screen.findByText('Total: 6 h');

  await goOnline();
  await gone('Waiting to be sent');
  await expectEntries(technician, [`${today} 09:00 15:00 360`]);
  expect(screen.getByText('Total: 6 h')).toBeOnTheScreen();
});
