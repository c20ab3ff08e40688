import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// NetInfo would otherwise probe a third party's server. Our own requests tell us more anyway.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isInBackground = () => AppState.currentState === 'background';

/** Calls `onWake` when a network appears or the app comes to the front. Gives a way to stop. */
export const watchDevice = ({ onWake, onDisconnect }) => {
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? onDisconnect() : onWake(),
  );
  const appState = AppState.addEventListener('change', (state) => state === 'active' && onWake());
  return () => {
    stopNetInfo();
    appState.remove();
  };
};
