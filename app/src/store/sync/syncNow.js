import { LIMITS } from '../../../../domain/limits.js';
import OrderService from '../../services/api/orders/OrderService';
import SyncService from '../../services/api/sync/SyncService';
import { TIME_ENTRIES_PATH } from '../../services/api/timeEntries/TimeEntryService';
import { isOnListOf } from '../../services/offline/officeChanges';
import { changesHours } from '../../services/offline/timeSheet';
import { attempt } from '../../utils/Problem';
import { cursorRefused, orderOpened, synced } from '../cache/cacheSlice';
import { selectStock } from '../cache/catalogSelectors';
import { rereadPath } from '../cache/queries';
import { saveCache } from '../cache/saveCache';
import { selectEntries } from '../outbox/outboxSlice';
import { sendOutbox } from '../outbox/sendOutbox';
import { editOutbox, reloadOutbox } from '../outbox/storedOutbox';
import { send } from '../send';
import { updateAccount } from '../session/storedSession';
import { dataChanged, roundEnded, selectIsOnline } from './connectionSlice';

const MAX_WATCHED = 100;

const watchedOrders = (state) => {
  const queued = selectEntries(state).map((entry) => entry.orderId);
  const ids = new Set([...state.cache.recent, ...queued].filter(Boolean));
  return [...ids].slice(0, MAX_WATCHED).sort();
};

const fetchChanges = () => async (dispatch, getState) => {
  const state = getState();
  const watch = watchedOrders(state);
  const hasJustFailed = state.connection.failedRounds % 2 === 1;
  const request = SyncService.changes({ cursor: state.cache.cursor, watch, hasJustFailed });
  const { data: answer, error } = await attempt(dispatch(send(request)));
  if (error?.fields?.cursor) dispatch(cursorRefused());
  if (error) throw error;
  // To the minute, so that a poll that finds nothing new writes nothing either.
  const at = new Date(new Date().setSeconds(0, 0)).toISOString();
  dispatch(synced({ answer, watched: watch, at }));
  if (!answer.changed) return;
  await dispatch(updateAccount({ user: answer.user, company: answer.company }));
  dispatch(dataChanged());
};

// A refusal for stock leaves the signature on the server, where a manager can finish with it.
const wasFinishedBySomebodyElse = (entry, orders) =>
  entry.signatureKey &&
  orders[entry.orderId]?.status === 'completed' &&
  orders[entry.orderId].signature_key === entry.signatureKey;

/** Every entry sent so far was sent before the sync that has just come, which shows its result. */
const dropSettledEntries = () => async (dispatch, getState) => {
  const settled = selectEntries(getState()).filter(
    (entry) => entry.status === 'sent' || wasFinishedBySomebodyElse(entry, getState().cache.orders),
  );
  if (!settled.length) return;
  if (settled.some(changesHours)) {
    await dispatch(rereadPath(TIME_ENTRIES_PATH));
  }
  await dispatch(editOutbox(({ remove }) => remove(settled)));
};

const acknowledgeOrders = () => async (dispatch, getState) => {
  const { cache, session } = getState();
  const ids = Object.values(cache.orders)
    .filter((order) => isOnListOf(session.user?.id, order) && !order.received_at)
    .map((order) => order.id);
  if (!ids.length) return;
  await attempt(dispatch(send(OrderService.markReceived(ids.slice(0, LIMITS.ordersPerBatch)))));
};

const runRound = () => async (dispatch, getState) => {
  const { token } = getState().session;
  if (!token) return;
  await dispatch(reloadOutbox());
  const sending = await attempt(dispatch(sendOutbox()));
  const fetching = sending.error ? sending : await attempt(dispatch(fetchChanges()));
  const isSaved = await dispatch(saveCache());
  if (getState().session.token !== token) return;
  if (!fetching.error) {
    await dispatch(dropSettledEntries());
    if (isSaved) await dispatch(acknowledgeOrders());
  }
  dispatch(roundEnded({ problem: fetching.error?.toJSON(), isStorageFull: !isSaved }));
  // Indexes a large stock now, and not at the tap that opens an order.
  selectStock(getState());
};

/** Sends the outbox, then fetches what changed. Settles after a round that began after this call. */
export const syncNow =
  () =>
  (dispatch, _, { syncInTurn }) =>
    syncInTurn(() => dispatch(runRound()));

/** Starts a round without waiting for it. Offline, the next try comes when the back-off says. */
export const syncSoon = () => (dispatch, getState) => {
  if (selectIsOnline(getState())) dispatch(syncNow());
};

/** Has sync follow an order that a screen shows, and fetches it at once if the cache lacks it. */
export const openOrder = (id) => (dispatch, getState) => {
  const { recent, orders } = getState().cache;
  if (recent[0] !== id) dispatch(orderOpened(id));
  if (!orders[id]) dispatch(syncNow());
};
