import { AppState } from 'react-native';
import { createAppStore } from '../../src/store/createAppStore';
import { beginSession } from '../../src/store/session/storedSession';
import { keepInSync } from '../../src/store/sync/keepInSync';
import { switchNetwork } from '../support/network';
import { noSignal } from '../support/phone';

const SESSION = { server: 'https://service.example.com', token: 'sample', user: { id: 'sample' } };

const nothingNew = async () => ({ cursor: 'sample', changed: false });

let stop;

/** Runs the app's sync on a faked clock. Gives the second at which each request was made. */
const startSyncing = async (answer) => {
  const seconds = [];
  const startedAt = Date.now();
  const store = createAppStore({
    http: () => {
      seconds.push((Date.now() - startedAt) / 1000);
      return answer();
    },
  });
  await store.dispatch(beginSession(SESSION));
  stop = keepInSync(store);
  await jest.advanceTimersByTimeAsync(0);
  return seconds;
};

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(() => {
  stop();
  jest.useRealTimers();
});

test('an open app asks for changes every four seconds, and one in the background does not', async () => {
  const seconds = await startSyncing(nothingNew);
  await jest.advanceTimersByTimeAsync(10_000);
  AppState.currentState = 'background';
  await jest.advanceTimersByTimeAsync(60_000);
  expect(seconds).toEqual([0, 4, 8]);
});

test('without a signal it backs off to half a minute, and tries at once when a network appears', async () => {
  const seconds = await startSyncing(noSignal);
  await jest.advanceTimersByTimeAsync(100_000);
  switchNetwork(false);
  switchNetwork(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91, 100]);
});
