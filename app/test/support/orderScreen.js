import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { tap } from './user';

export const openTab = (name) => tap(new RegExp(`^${name}`), 'tab');

/** Opens the app as this person, and the order from their My Orders or, for a manager, Orders. */
export const openOrder = async (person, order) => {
  await renderApp(person);
  if (person.role === 'manager') await tap(/Active orders$/);
  fireEvent.press(await screen.findByText(order.number));
  await screen.findByTestId('running-total');
};

export const expectRunningTotal = (amount) =>
  waitFor(() => within(screen.getByTestId('running-total')).getByText(amount));

/** A started order of the firm's technician, with `qty` of a stock item on it where one is given. */
export const startedOrder = async ({ technician, addOrder }, { item, qty, ...fields } = {}) => {
  const order = await addOrder({ assignee_id: technician.id, ...fields });
  if (item) await technician.post(`/orders/${order.id}/parts`, { item_id: item.id, qty });
  return technician.post(`/orders/${order.id}/start`);
};
