import { screen } from '@testing-library/react-native';
import { clientFor } from '../../../server/test/support/client.js';
import { PASSWORD } from '../../../server/test/support/firm.js';
import { renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { fillIn, tap } from '../support/user';

const standIn = withStandIn();

test('Setup: a new manager finishes company setup, and the Dashboard is all zeros', async () => {
  const { invite_url: link, email } = await clientFor(standIn.url).post('/test/companies');
  await renderApp();
  await tap('I have an invite link');
  await fillIn({ 'Invite link': `Here is your link: ${link}` });
  await tap('Continue');
  await screen.findByDisplayValue(email);
  await fillIn({ 'Your name': 'Sample Manager', Password: PASSWORD });
  await tap('Accept invite');

  await fillIn({
    'Company name': 'Sample Heating',
    Currency: 'eur',
    'VAT rate (%)': '20',
    'Price per km': '0,50',
  });
  await tap('Finish setup');

  await screen.findByText('No orders yet — create your first order');
  for (const name of [
    '0 Active orders',
    '0 Urgent',
    '0 Delayed',
    '0 Low-stock items',
    '0 Completed this month',
    '€0.00 Earnings this month',
    '0 Km this month',
    '€0.00 Travel cost this month',
  ]) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  const { company } = await clientFor(standIn.url).post('/auth/login', {
    email,
    password: PASSWORD,
  });
  expect(company).toMatchObject({
    name: 'Sample Heating',
    currency: 'EUR',
    vat_rate: '20',
    km_rate: '0.50',
    time_zone: 'Europe/London',
  });
});
