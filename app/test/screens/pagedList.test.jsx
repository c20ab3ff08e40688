import { NavigationContext } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import usePagedList from '../../src/hooks/usePagedList';
import CustomerService from '../../src/services/api/customers/CustomerService';
import { phoneOf } from '../support/phone';
import { withStandIn } from '../support/standIn';

const standIn = withStandIn();

const FOCUSED_SCREEN = { isFocused: () => true, addListener: () => () => {} };

/** A list of seven customers, one to a page. */
const openList = async () => {
  const firm = await standIn.newFirm();
  for (const letter of 'BCDEFGH') await firm.addCustomer({ name: `Sample ${letter}` });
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
  return { ...firm, phone, result, shows };
};

test('the next page comes even if the end was reached during a refresh', async () => {
  const { result, shows } = await openList();
  act(() => {
    result.current.refresh();
    result.current.loadMore();
  });
  await shows('BC');
});

test('a list follows other people’s changes, unless it is scrolled far down', async () => {
  const { phone, result, shows, addCustomer } = await openList();
  await addCustomer({ name: 'Sample A' });
  await act(() => phone.sync());
  await shows('A');

  for (const letters of ['AB', 'ABC', 'ABCD', 'ABCDE', 'ABCDEF']) {
    act(() => result.current.loadMore());
    await shows(letters);
  }
  await addCustomer({ name: 'Sample 1' });
  await act(() => phone.sync());
  await act(() => phone.idle());
  await shows('ABCDEF');
  await act(() => result.current.refresh());
  await shows('1ABCDE');
});
