import { isInBackground, watchDevice } from '../../services/offline/deviceEvents';
import { watchOtherTabs } from '../../services/offline/otherTabs';
import { isWaiting } from '../../services/offline/sendingOrder';
import { selectEntries } from '../outbox/outboxSlice';
import { reloadOutbox } from '../outbox/storedOutbox';
import { followStoredSession, restoreSession } from '../session/storedSession';
import { connectionLost } from './connectionSlice';
import { syncNow } from './syncNow';

const POLL_MS = 4000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

const pauseAfter = (failedRounds) =>
  failedRounds ? Math.min(FIRST_RETRY_MS * 2 ** (failedRounds - 1), LONGEST_RETRY_MS) : POLL_MS;

/** Opens the stored session, and syncs for as long as the app runs. Gives a way to stop. */
export const keepInSync = ({ dispatch, getState }) => {
  let timer;
  let isStopped = false;

  const poll = async () => {
    try {
      const isWanted = !isInBackground() || selectEntries(getState()).some(isWaiting);
      if (isWanted && !isStopped) await dispatch(syncNow());
    } finally {
      clearTimeout(timer);
      if (!isStopped) timer = setTimeout(poll, pauseAfter(getState().connection.failedRounds));
    }
  };

  dispatch(restoreSession()).then(poll);
  const stopWatchingTabs = watchOtherTabs(async () => {
    await dispatch(followStoredSession());
    await dispatch(reloadOutbox());
  });
  const stopWatchingDevice = watchDevice({
    onWake: poll,
    onDisconnect: () => dispatch(connectionLost()),
  });

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stopWatchingTabs();
    stopWatchingDevice();
  };
};
