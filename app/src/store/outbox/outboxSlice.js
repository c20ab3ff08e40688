import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import { sessionOpened } from '../session/sessionSlice';

// An entry is `{ id, type, sequence, queuedAt, orderId, orderNumber, details, status, problem }`.
// Its status goes from `waiting` to `sent`, `refused` or `kept_aside`. A sent entry stays until the
// cache shows its result; the other two stay until the user has dealt with them.
const entries = createEntityAdapter({
  sortComparer: (one, other) => one.sequence - other.sequence || one.id.localeCompare(other.id),
});

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: entries.getInitialState(),
  reducers: { entriesSet: entries.setMany, entriesRemoved: entries.removeMany },
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (state, { payload }) => entries.setAll(state, payload.entries)),
});

export const { entriesSet, entriesRemoved } = outboxSlice.actions;

export const { selectAll: selectEntries, selectById: selectEntry } = entries.getSelectors(
  (state) => state.outbox,
);

export default outboxSlice;
