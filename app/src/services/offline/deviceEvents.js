import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would otherwise probe a third party's server. Our own requests tell us more anyway.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isInBackground = () => AppState.currentState === 'background';

/** Calls `onWake` when a network appears or the app comes to the front. Gives a way to stop. */
export const watchDevice = ({ onWake, onDisconnect }) => {
  let last;
  // NetInfo also reports at the start, and whenever a detail such as the signal's strength changes.
  const stopNetInfo = NetInfo.addEventListener((network) => {
    const isNew = last && (network.isConnected !== last.isConnected || network.type !== last.type);
    last = network;
    if (network.isConnected === false) onDisconnect();
    else if (isNew) onWake();
  });
  const appState = AppState.addEventListener('change', (state) => state === 'active' && onWake());
  return () => {
    stopNetInfo();
    appState.remove();
  };
};
