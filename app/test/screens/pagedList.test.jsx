import { NavigationContext } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { Provider } from 'react-redux';
import usePagedList from '../../src/hooks/usePagedList';
import CustomerService from '../../src/services/api/customers/CustomerService';
import { dataChanged } from '../../src/store/sync/connectionSlice';
import { phoneOf } from '../support/phone';
import { renderApp } from '../support/renderApp';
import { withStandIn } from '../support/standIn';
import { openFromMenu } from '../support/user';

const standIn = withStandIn();

// As the stand-in for layout measures it.
const ROW_HEIGHT = 60;

const FOCUSED_SCREEN = { isFocused: () => true, addListener: () => () => {} };

/** A list of two customers, one to a page. */
const openList = async () => {
  const firm = await standIn.newFirm();
  for (const letter of 'BC') await firm.addCustomer({ name: `Sample ${letter}` });
  const phone = await phoneOf(firm.manager);
  const wrapper = ({ children }) => (
    <Provider store={phone.store}>
      <NavigationContext value={FOCUSED_SCREEN}>{children}</NavigationContext>
    </Provider>
  );
  const { result } = renderHook(() => usePagedList(CustomerService.list({ limit: 1 })), {
    wrapper,
  });
  const letters = () => result.current.items.map(({ name }) => name.at(-1)).join('');
  const shows = (expected) => waitFor(() => expect(letters()).toBe(expected));
  await shows('B');
  return { result, shows, firm, phone };
};

test('the next page comes even if the end was reached during a refresh', async () => {
  const { result, shows } = await openList();
  act(() => {
    result.current.refresh();
    result.current.loadMore();
  });
  await shows('BC');
});

test('a list goes on following changes after the device’s clock is set back', async () => {
  const { shows, firm, phone } = await openList();
  const followsNewFirst = async (name) => {
    await firm.addCustomer({ name });
    await act(async () => phone.store.dispatch(dataChanged()));
    await shows(name.at(-1));
  };
  const now = Date.now;
  const anHourFast = jest.spyOn(Date, 'now').mockImplementation(() => now() + 3_600_000);
  await followsNewFirst('Sample A').finally(() => anHourFast.mockRestore());
  await followsNewFirst('Sample 1');
});

const scrollToEnd = () => {
  const list = screen.UNSAFE_getByType(FlashList);
  const contentOffset = { x: 0, y: list.props.data.length * ROW_HEIGHT };
  return act(async () =>
    fireEvent.scroll(list.findByType(ScrollView), { nativeEvent: { contentOffset } }),
  );
};

test('a list follows other people’s changes, however far down it is scrolled', async () => {
  const { manager, addOrder, addDevice } = await standIn.newFirm();
  const device = await addDevice();
  const oldest = await addOrder({ device });
  for (let count = 0; count < 300; count += 1) await addOrder({ device });
  await renderApp(manager);
  await openFromMenu('Orders');
  await waitFor(async () => {
    await scrollToEnd();
    screen.getByText(oldest.number);
  });

  for (const description of ['Leaks at the valve', 'Leaks at the pump']) {
    await manager.patch(`/orders/${oldest.id}`, { description });
    await screen.findByText(description);
  }
});
