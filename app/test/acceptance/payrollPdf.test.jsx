import { screen } from '@testing-library/react-native';
import { select } from '../support/pickers';
import { renderApp } from '../support/renderApp';
import { shownPdfText } from '../support/shownPdf';
import { withStandIn } from '../support/standIn';
import { openFromMenu, tap } from '../support/user';

const standIn = withStandIn();

test('Payroll PDF: three entries of 8 h in March show as 24 h', async () => {
  const { manager, addPerson } = await standIn.newFirm();
  const technician = await addPerson({ name: 'Technician A', hourly_rate: '20' });
  const year = new Date().getFullYear() - 1;
  for (const day of ['02-28', '03-01', '03-15', '03-31', '04-01']) {
    await technician.post('/time-entries', {
      date: `${year}-${day}`,
      start: '08:00',
      end: '16:00',
    });
  }
  await renderApp(manager);
  await openFromMenu('Reports');
  await tap('Payroll PDF');
  await screen.findByText('No runs yet');

  await select('Month', `March ${year}`);
  await tap('Run payroll');

  expect(await shownPdfText(`payroll-${year}-03.pdf`)).toMatch(/Technician A 3 24 h .*480\.00/);
  await tap('Back');
  await screen.findByText('2 people · 24 h');
});
