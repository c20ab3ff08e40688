import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createAppStore } from '../../src/store/createAppStore';
import { signIn } from '../../src/store/session/signIn';
import { syncNow } from '../../src/store/sync/syncNow';
import { switchNetwork } from './network';

/**
 * Opens the app on a new phone. Given a person of a firm, they have signed in on it before;
 * otherwise it starts at the sign-in screen.
 */
export const renderApp = async (person) => {
  if (!screen.isDetached) screen.unmount();
  await AsyncStorage.clear();
  if (person) {
    const { url, server = url, email, password } = person;
    const { dispatch } = createAppStore();
    await dispatch(signIn({ server, email, password }));
    await dispatch(syncNow());
  }
  render(<App />);
  await act(async () => {});
};

/** Closes the app and starts it from cold. Only what it stored on the phone is left. */
export const restartApp = async () => {
  screen.unmount();
  render(<App />);
  await act(async () => {});
};

export const goOffline = () => act(async () => switchNetwork(false));

export const goOnline = () => act(async () => switchNetwork(true));
