import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { createCacheStorage } from '../services/offline/cacheStorage';
import signatureFiles from '../services/offline/signatureFiles';
import { createStorage } from '../utils/deviceStorage';
import { sendHttp } from '../utils/httpClient';
import { oneAtATime, sharingNextRun } from '../utils/taskQueues';
import cacheSlice from './cache/cacheSlice';
import { queries } from './cache/queries';
import outboxSlice from './outbox/outboxSlice';
import sessionSlice, { sessionClosed, sessionOpened } from './session/sessionSlice';
import connectionSlice from './sync/connectionSlice';

const slices = combineSlices(sessionSlice, cacheSlice, outboxSlice, connectionSlice, queries);

const changesUser = (action) => sessionOpened.match(action) || sessionClosed.match(action);

// Nothing of one sign-in is left in memory for the next.
const reducer = (state, action) =>
  slices(changesUser(action) ? { queries: state.queries } : state, action);

const resetQueries =
  ({ dispatch }) =>
  (next) =>
  (action) => {
    const result = next(action);
    if (changesUser(action)) dispatch(queries.util.resetApiState());
    return result;
  };

/** The store, with the device that it runs on: its network, its storage and its files. */
export const createAppStore = ({
  http = sendHttp,
  storage = createStorage(),
  signatures = signatureFiles,
} = {}) =>
  configureStore({
    reducer,
    devTools: false,
    // By default, query updates wait for an animation frame, which a hidden tab never gets.
    enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    middleware: (defaults) =>
      defaults({
        // These development checks walk the whole state, thousands of stock items, at every action.
        immutableCheck: false,
        serializableCheck: false,
        thunk: {
          extraArgument: {
            http,
            storage,
            signatures,
            cacheStorage: createCacheStorage(storage),
            writeInTurn: oneAtATime(),
            syncInTurn: sharingNextRun(),
          },
        },
      }).concat(queries.middleware, resetQueries),
  });
