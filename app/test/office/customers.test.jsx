import { screen } from '@testing-library/react-native';
import { signOrder } from '../../../server/test/support/firm.js';
import { SIGNATURE } from '../support/phone';
import { goOffline, goOnline, renderApp } from '../support/renderApp';
import { shownPdfText } from '../support/shownPdf';
import { withStandIn } from '../support/standIn';
import { fillIn, gone, openFromMenu, tap } from '../support/user';

const standIn = withStandIn();

test('a customer and a device are made, found by serial, and start an order', async () => {
  const { manager, addCustomer } = await standIn.newFirm();
  await addCustomer();
  await renderApp(manager);
  await openFromMenu('Customers');

  await tap('New customer');
  await fillIn({ Name: 'Łucja Čović', Address: '9 Sample Street' });
  await tap('Save');
  await tap('New device');
  await fillIn({ Make: 'Sampletherm', 'Serial number': 'AB-1234' });
  await tap('Save');
  await screen.findByText('Boiler · AB-1234');
  await tap('Back');
  await fillIn({ 'Name, phone, address or serial': 'ab1234' });
  await gone('Sample Bakery');

  await tap(/Łucja Čović/);
  await tap(/AB-1234/);
  await screen.findByText('Warranty expired');
  await tap('New order');
  await screen.findByRole('button', { name: /Łucja Čović/ });
});

test('an edit survives a lost connection, and undoes nobody else’s change', async () => {
  const { manager, addCustomer } = await standIn.newFirm();
  const path = `/customers/${(await addCustomer()).id}`;
  await renderApp(manager);
  await openFromMenu('Customers');
  await tap(/Sample Bakery/);
  await tap('Edit customer');
  await fillIn({ Phone: '020 7946 0999' });
  await manager.patch(path, { address: '4 Mill Lane' });

  await goOffline();
  await tap('Save');
  await screen.findByText(/The server cannot be reached/);
  await goOnline();
  await tap('Save');

  await screen.findByText('020 7946 0999');
  expect(await manager.get(path)).toMatchObject({ phone: '020 7946 0999', address: '4 Mill Lane' });
});

test('a technician views only their own customers and their own part of a history', async () => {
  const { technician, addPerson, addCustomer, addDevice, addOrder } = await standIn.newFirm();
  await addCustomer({ name: 'Sample Café' });
  const device = await addDevice();
  const completeAs = async (person) => {
    const { id } = await addOrder({ device, assignee_id: person.id });
    await person.post(`/orders/${id}/start`);
    return person.post(
      `/orders/${id}/complete`,
      await signOrder(person, id, Buffer.from(SIGNATURE, 'base64')),
    );
  };
  const own = await completeAs(technician);
  const others = await completeAs(await addPerson());
  await renderApp(technician);
  await openFromMenu('Customers');

  await screen.findByText('Sample Bakery');
  expect(screen.queryByText('Sample Café')).toBeNull();
  await tap(/Sample Bakery/);
  await tap(/Sampletherm Combi 28/);
  await screen.findByText(own.number);
  expect(screen.queryByText(others.number)).toBeNull();
  expect(screen.queryByRole('button', { name: /Edit|New|Deactivate/ })).toBeNull();

  await tap(`PDF of ${own.number}`);
  expect(await shownPdfText(`service-record-${own.number}.pdf`)).toContain(own.number);
});
