import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { createAppStore } from '../../src/store/createAppStore';
import { addTimeEntry } from '../../src/store/outbox/queueTime';
import { restoreSession } from '../../src/store/session/storedSession';
import { connectionLost } from '../../src/store/sync/connectionSlice';
import { goOffline, goOnline, renderApp, restartApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { fillIn, tap } from '../support/user';

const standIn = withStandIn();

/** Opens Needs attention with one time entry, which overlaps another that the phone had not seen. */
const openRefusedHours = async () => {
  const { technician } = await standIn.newFirm();
  const day = { user_id: technician.id, date: '2027-03-02' };
  await renderApp(technician);
  await goOffline();
  const clash = await technician.post('/time-entries', { ...day, start: '08:00', end: '12:00' });
  const { dispatch } = createAppStore();
  await dispatch(restoreSession());
  dispatch(connectionLost());
  await dispatch(addTimeEntry({ ...day, start: '11:00', end: '14:00' }));
  await restartApp();
  await screen.findByText('1 change waiting');
  await goOnline();
  await tap(/1 change needs attention/);
  await screen.findByText('This overlaps the entry from 08:00 to 12:00');
  const onServer = async () => (await technician.get('/time-entries')).items;
  return { technician, clash, onServer };
};

test('a refused entry is corrected and sent again', async () => {
  const { technician, clash, onServer } = await openRefusedHours();
  await technician.post(`/time-entries/${clash.id}/cancel`);
  await tap('Correct');
  await fillIn({ 'Break (minutes)': '30' });
  await tap('Send again');
  await screen.findByText('Everything has been sent');
  expect(await onServer()).toMatchObject([{ start: '11:00', minutes: 150 }]);
});

test('a refused entry is dismissed only after a question', async () => {
  const { clash, onServer } = await openRefusedHours();
  await tap('Dismiss');
  await tap('Dismiss it');
  await screen.findByText('Everything has been sent');
  expect(await onServer()).toEqual([clash]);
});

test('the technician is told what the office changed, without doing anything', async () => {
  const { technician, manager, addOrder } = await standIn.newFirm();
  const order = await addOrder({ assignee_id: technician.id });
  await renderApp(technician);
  await screen.findByText('Sample Bakery');
  await manager.patch(`/orders/${order.id}`, { priority: 'urgent' });
  await tap(/1 of your orders has changed/);
  await screen.findByText('Priority: Urgent (was Normal)');
  await tap('Got it');
  await screen.findByText('Everything has been sent');
});

test('the app asks no third party whether it is online', () => {
  const [[settings]] = NetInfo.configure.mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});
