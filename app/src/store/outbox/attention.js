import { createSelector } from '@reduxjs/toolkit';
import { correctedId, isRefused, isWaiting } from '../../services/offline/sendingOrder';
import { selectEntries, selectEntry } from './outboxSlice';
import { queue } from './queueWork';

export const selectWaiting = createSelector([selectEntries], (entries) =>
  entries.filter(isWaiting),
);

export const selectNeedingAttention = createSelector([selectEntries], (entries) =>
  entries.filter((entry) => isRefused(entry) || entry.status === 'kept_aside'),
);

/** Sends a refused entry again, in its old place in the queue, with any corrected details. */
export const retryEntry = (id, corrections) => (dispatch, getState) =>
  dispatch(
    queue(({ put }) => {
      const entry = selectEntry(getState(), id);
      if (!entry || !isRefused(entry)) return undefined;
      const details = { ...entry.details, ...corrections };
      return put({ ...entry, details, status: 'waiting', problem: undefined });
    }),
  );

/** Gives up an entry that needs attention, along with later corrections to what it added. */
export const dismissEntry = (id) => (dispatch, getState) =>
  dispatch(
    queue(({ remove }) => {
      const entry = selectNeedingAttention(getState()).find((each) => each.id === id);
      if (!entry) return undefined;
      const corrections = selectWaiting(getState()).filter((each) => correctedId(each) === id);
      return remove([...(isRefused(entry) ? corrections : []), entry]);
    }),
  );
