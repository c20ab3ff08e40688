import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { switchNetwork } from './network';

// Screens wait on a real server, perhaps on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

// Jest's own window has text of twice the usual size.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

const logWarning = console.warn;
console.warn = (...parts) => {
  // The drawer library prints this as it loads.
  if (!/^InteractionManager has been deprecated/.test(parts[0])) logWarning(...parts);
};

// Answers from that server arrive when they arrive, outside any act() of a test.
const logError = console.error;
console.error = (...parts) => {
  if (!/not wrapped in act|not configured to support act/.test(parts[0])) logError(...parts);
};

beforeEach(async () => {
  switchNetwork(true);
  await AsyncStorage.clear();
});
