import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { PASSWORD, sampleEmail, tokenOf } from '../../../server/test/support/firm.js';
import { appInviteLink } from '../../src/helpers/inviteLink';
import { goOffline, goOnline, renderApp, restartApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { fillIn, tap } from '../support/user';

const standIn = withStandIn();

const signInAs = async ({ email, password }, server = standIn.url) => {
  await fillIn({ 'Server address': server, 'E-mail': email, Password: password });
  await tap('Sign in');
};

const openLink = async (link) => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(link);
  await renderApp();
};

test('a wrong password says so, and the right one opens My Orders', async () => {
  const { technician } = await standIn.newFirm();
  await renderApp();
  await signInAs({ ...technician, password: 'not-the-password' });
  await screen.findByText('Wrong e-mail or password');
  await signInAs(technician);
  await screen.findByRole('heading', { name: 'My Orders' });
});

test('an unreachable server shows a toast and keeps the form', async () => {
  const { manager } = await standIn.newFirm();
  await renderApp();
  await goOffline();
  await signInAs(manager);
  await screen.findByText(/The server cannot be reached/);
  await goOnline();
  await tap('Sign in');
  await screen.findByRole('heading', { name: 'Dashboard' });
});

test('each mistake shows beside its field', async () => {
  await renderApp();
  await signInAs({ email: 'nobody', password: '' });
  await screen.findByText('Must be an e-mail address');
  expect(screen.getByText('Required')).toBeOnTheScreen();
  await signInAs({ email: sampleEmail(), password: PASSWORD }, 'not an address');
  await screen.findByText('Must be an address, such as service.example.com');
});

test('a deactivated user is signed out and told why', async () => {
  const { manager, technician } = await standIn.newFirm();
  await renderApp(technician);
  await manager.patch(`/users/${technician.id}`, { active: false });
  await restartApp();
  await screen.findByText('Your account has been deactivated');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(standIn.url);
});

test('the app’s own link opens an invite, which works once', async () => {
  const { manager } = await standIn.newFirm();
  const person = { email: sampleEmail(), name: 'Sample Provider', role: 'external' };
  const { invite_url: inviteUrl } = await manager.post('/users', person);
  const link = appInviteLink({ server: standIn.url, token: tokenOf(inviteUrl), ...person });

  await openLink(link);
  await screen.findByText('Join Sample Heating');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(person.email);
  await fillIn({ Password: PASSWORD });
  await tap('Accept invite');
  await tap('Open menu');
  await screen.findByRole('link', { name: 'Settings' });
  for (const name of ['Dashboard', 'Warehouse', 'Time sheet', 'Reports', 'Users']) {
    expect(screen.queryByRole('link', { name })).toBeNull();
  }

  await openLink(link);
  await screen.findByText(/This link has expired or has been used/);
  await tap('Go to sign-in');
  await screen.findByRole('button', { name: 'Sign in' });
});
