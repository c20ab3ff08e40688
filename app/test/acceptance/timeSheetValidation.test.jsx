import { screen } from '@testing-library/react-native';
import { todayIn } from '../../../domain/calendar.js';
import { renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { addEntry, entriesOf } from '../support/timeSheet';
import { openFromMenu } from '../support/user';

const standIn = withStandIn();

test('Time sheet validation: an entry that overlaps another is rejected', async () => {
  const { technician } = await standIn.newFirm();
  const date = todayIn('UTC');
  await technician.post('/time-entries', { date, start: '08:00', end: '12:00' });
  await renderApp(technician);
  await openFromMenu('Time sheet');
  await screen.findByText('08:00–12:00');

  await addEntry({ date, start: '11:00', end: '14:00' });

  await screen.findByText('This overlaps the entry from 08:00 to 12:00');
  expect(screen.getByRole('button', { name: 'Start: 11:00' })).toBeOnTheScreen();
  expect(await entriesOf(technician)).toEqual([`${date} 08:00 12:00 240`]);
});
