import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { acceptInvite } from '../../../server/test/support/firm.js';
import { renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { confirmWith, fillIn, openFromMenu, tap } from '../support/user';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const standIn = withStandIn();

test('an invite goes by the manager’s mail app, and its link works', async () => {
  const { manager, technician } = await standIn.newFirm({ name: 'Heat & Light' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp(manager);
  await openFromMenu('Users');

  await tap('Invite user');
  await fillIn({
    Name: 'Mara Sample',
    'E-mail': technician.email.toUpperCase(),
    'Hourly rate': '21,5',
  });
  await tap('Create invite');
  await screen.findByText('This e-mail address is already in use');
  await fillIn({ 'E-mail': 'mara+work@example.com' });
  await tap('Create invite');
  await tap('Send by e-mail');
  await tap('Done');
  await screen.findByText('Invite not accepted yet');

  const mail = new URL(openURL.mock.lastCall[0]);
  expect(decodeURIComponent(mail.pathname)).toBe('mara+work@example.com');
  expect(mail.searchParams.get('subject')).toBe('Your invite to Heat & Light');
  const [link] = /http\S+/.exec(mail.searchParams.get('body'));
  expect(await acceptInvite(standIn.url, link)).toMatchObject({
    name: 'Mara Sample',
    role: 'internal',
    hourly_rate: '21.50',
  });
});

test('a copied link sets a forgotten password anew', async () => {
  const { manager, technician } = await standIn.newFirm();
  await renderApp(manager);
  await openFromMenu('Users');
  await tap(/Sample Technician/);

  await tap('Link for a new password');
  await tap('Copy link');

  await screen.findByText('Link copied');
  const [link] = setStringAsync.mock.lastCall;
  expect(await acceptInvite(standIn.url, link)).toMatchObject({ id: technician.id });
});

test('deactivating someone offers their open orders for reassignment', async () => {
  const { manager, technician, addPerson, addOrder } = await standIn.newFirm();
  const successor = await addPerson({ name: 'Sample Successor' });
  await addOrder({ assignee_id: technician.id });
  await addOrder({ assignee_id: technician.id });
  await renderApp(manager);
  await openFromMenu('Users');
  await tap(/Sample Technician/);

  await tap('Deactivate');
  await screen.findByText('Deactivate Sample Technician?');
  await confirmWith('Deactivate');
  await screen.findByText('Sample Technician is deactivated, and still has 2 open orders.');
  await tap('Reassign all');
  await tap(/Sample Successor/);

  await screen.findByText('No open orders.');
  expect((await successor.get('/orders')).items).toHaveLength(2);
});

test('the last manager keeps the role', async () => {
  const { manager } = await standIn.newFirm();
  await renderApp(manager);
  await openFromMenu('Users');
  await tap(/Sample Manager/);

  await tap('Edit user');
  await tap('Technician', 'radio');
  await tap('Save');

  await screen.findByText('The company needs at least one active manager');
});
