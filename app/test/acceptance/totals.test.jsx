import { screen, waitFor, within } from '@testing-library/react-native';
import { expectRunningTotal, openOrder, openTab } from '../support/orderScreen';
import { withStandIn } from '../support/standIn';
import { fillIn, tap } from '../support/user';

const standIn = withStandIn();

const expectAmount = (label, amount) =>
  expect(within(screen.getByTestId(`amount:${label}`)).getByText(amount)).toBeOnTheScreen();

test('Totals: two parts at 15.00, a service at 60.00 and 40 km come to 132.00', async () => {
  const firm = await standIn.newFirm({ vat_rate: '20', km_rate: '0.50' });
  await firm.addItem({ name: 'Burner gasket', price: '15.00' });
  await firm.addService({ name: 'Annual service', price: '60.00' });
  const order = await firm.addOrder({ assignee_id: firm.technician.id });
  await openOrder(firm.technician, order);

  await tap(/^Add Burner gasket,/);
  await tap('One more: Burner gasket');
  await openTab('Services');
  await tap(/^Add Annual service,/);
  await openTab('Travel');
  await tap('Enter km');
  await fillIn({ Distance: '40' });
  await tap('Add trip');
  await expectRunningTotal('€132.00');

  await openTab('Summary');
  expect(await screen.findByText('Parts €30.00 + Services €60.00 + Travel €20.00')).toBeVisible();
  expectAmount('Subtotal', '€110.00');
  expectAmount('VAT 20%', '€22.00');
  expectAmount('Total', '€132.00');
  await waitFor(async () =>
    expect(await firm.manager.get(`/orders/${order.id}`)).toMatchObject({
      subtotal: '110.00',
      vat: '22.00',
      total: '132.00',
    }),
  );
});
