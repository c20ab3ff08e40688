import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOnline: true,
    // Rises whenever what the open screens show may be out of date.
    changeCount: 0,
    failedRounds: 0,
    syncProblem: null,
    isStorageFull: false,
  },
  reducers: {
    connectionLost: (state) => {
      state.isOnline = false;
    },
    serverAnswered: (state) => {
      if (!state.isOnline) state.changeCount += 1;
      state.isOnline = true;
    },
    dataChanged: (state) => {
      state.changeCount += 1;
    },
    roundEnded: (state, { payload: { problem = null, isStorageFull } }) => {
      state.failedRounds = problem ? state.failedRounds + 1 : 0;
      state.syncProblem = problem;
      state.isStorageFull = isStorageFull;
    },
  },
});

export const { connectionLost, serverAnswered, dataChanged, roundEnded } = connectionSlice.actions;

export const selectIsOnline = (state) => state.connection.isOnline;

export const selectChangeCount = (state) => state.connection.changeCount;

export const selectSyncProblem = (state) => state.connection.syncProblem;

export default connectionSlice;
