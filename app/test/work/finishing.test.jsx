import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { openOrder, startedOrder } from '../support/orderScreen';
import { goOffline, goOnline, restartApp } from '../support/renderApp';
import { completeWithSignature, drawOnPad } from '../support/signing';
import { withStandIn } from '../support/standIn';
import { confirmWith, openFromMenu, tap } from '../support/user';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const mockPostMessage = jest.fn();
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  const WebView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ postMessage: mockPostMessage }));
    return createElement('WebView', props);
  };
  return { WebView };
});

const standIn = withStandIn();

const completedOnScreen = async () => {
  const firm = await standIn.newFirm();
  const order = await startedOrder(firm);
  await openOrder(firm.technician, order);
  await completeWithSignature();
  const viewer = await screen.findByLabelText('Service record');
  return { order, viewer, pdf: await firm.manager.get(`/orders/${order.id}/pdf`) };
};

const bytesAt = async (uri) => Buffer.from(await new File(uri).bytes());

test('the viewer is given the service record, and Share hands on the same file', async () => {
  isAvailableAsync.mockResolvedValue(true);
  const { order, viewer, pdf } = await completedOnScreen();

  if (Platform.OS === 'ios') {
    expect(await bytesAt(viewer.props.source.uri)).toEqual(pdf);
  } else {
    await act(async () => fireEvent(viewer, 'message', { nativeEvent: { data: 'ready' } }));
    expect(mockPostMessage).toHaveBeenCalledWith(pdf.toString('base64'));
  }

  await tap('Share');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(new RegExp(`service-record-${order.number}\\.pdf$`));
  expect(options.mimeType).toBe('application/pdf');
  expect(await bytesAt(uri)).toEqual(pdf);
});

test('signing out takes a viewed record off the phone', async () => {
  const { order } = await completedOnScreen();
  const viewed = new File(Paths.cache, 'documents', `service-record-${order.number}.pdf`);
  await waitFor(() => expect(viewed.exists).toBe(true));

  await restartApp();
  await openFromMenu('Settings');
  await tap('Sign out');
  await confirmWith('Sign out');

  await screen.findByLabelText('Password');
  expect(viewed.exists).toBe(false);
});

test('without a share sheet the record is saved in the app, and opens again with no signal', async () => {
  isAvailableAsync.mockResolvedValue(false);
  const { order } = await completedOnScreen();
  await tap('Share');
  await screen.findByText(/^Sharing is not available/);

  await goOffline();
  await restartApp();
  await openFromMenu('Settings');
  await tap(/^Saved documents/);
  await tap(new RegExp(`^service-record-${order.number}`));
  expect(await screen.findByLabelText('Saved document')).toBeOnTheScreen();
});

test('signed without a signal, the order says so and then finishes by itself', async () => {
  const firm = await standIn.newFirm();
  await openOrder(firm.technician, await startedOrder(firm));
  await goOffline();
  await completeWithSignature();

  expect(await screen.findByText('Connect to finish the order')).toBeVisible();
  expect(screen.getByText('Signed, not finished')).toBeVisible();
  expect(screen.getByText('In progress')).toBeVisible();

  await goOnline();
  expect(await screen.findByRole('button', { name: 'Service record' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Log my time' })).toBeVisible();
});

test('a change by the office while the customer signs wipes the pad, and says why', async () => {
  const firm = await standIn.newFirm();
  const order = await startedOrder(firm);
  await openOrder(firm.technician, order);
  await tap('Complete');
  await drawOnPad();

  await firm.manager.post(`/orders/${order.id}/travel`, { km: '10' });
  await screen.findByText(/^The order has changed since it was signed/);
  await tap('Use “Sample Bakery”');
  await tap('Confirm');
  await screen.findByText(/^The customer must sign before/);

  await drawOnPad();
  await tap('Confirm');
  await screen.findByRole('button', { name: 'Share' });
  expect((await firm.manager.get(`/orders/${order.id}`)).total).toBe('6.00');
});

test('after a receipt, an order that was refused for stock says that it is ready', async () => {
  const firm = await standIn.newFirm();
  const item = await firm.addItem({ qty: '1' });
  await openOrder(firm.technician, await startedOrder(firm, { item, qty: '2' }));
  await completeWithSignature();
  await screen.findByText('Not enough stock: Burner gasket');

  await firm.manager.post(`/stock/${item.id}/movements`, { reason: 'receipt', delta: '1' });
  await screen.findByText('Ready to finish');
  await tap('Finish order');
  await screen.findByRole('button', { name: 'Share' });
});
