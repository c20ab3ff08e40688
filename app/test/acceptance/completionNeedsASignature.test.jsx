import { fireEvent, screen } from '@testing-library/react-native';
import { openOrder, startedOrder } from '../support/orderScreen';
import { drawOnPad } from '../support/signing';
import { withStandIn } from '../support/standIn';
import { tap } from '../support/user';

const standIn = withStandIn();

test('Completion needs a signature: a blank pad, a tap, a cleared pad or no name blocks it', async () => {
  const firm = await standIn.newFirm();
  const order = await startedOrder(firm);
  await openOrder(firm.technician, order);

  await tap('Complete');
  await tap('Use “Sample Bakery”');
  await tap('Confirm');
  expect(await screen.findByText('The customer must sign here first')).toBeVisible();

  await drawOnPad([{ x: 100, y: 100 }]);
  await tap('Confirm');
  expect(await screen.findByText('A tap is not a signature. Please sign here')).toBeVisible();

  // A finger that rubs one spot reaches as far as an initial does, but leaves only a blot.
  await tap('Clear');
  await drawOnPad(
    Array.from({ length: 25 }, (_, step) => ({ x: 100 + (step % 2) * 40, y: 100 + step })),
  );
  expect(screen.queryByText('A tap is not a signature. Please sign here')).toBeNull();
  await tap('Confirm');
  expect(await screen.findByText('A tap is not a signature. Please sign here')).toBeVisible();

  await drawOnPad();
  await tap('Clear');
  await tap('Confirm');
  expect(await screen.findByText('The customer must sign here first')).toBeVisible();

  await drawOnPad();
  fireEvent.changeText(screen.getByLabelText('Name of the signer'), ' ');
  await tap('Confirm');
  expect(await screen.findByText('Required')).toBeVisible();

  expect(await firm.manager.get(`/orders/${order.id}`)).toMatchObject({
    status: 'in_progress',
    signature_key: null,
  });
});
