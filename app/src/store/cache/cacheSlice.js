import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { withRecords } from '../../services/offline/buckets';
import { noticesAfterSync } from '../../services/offline/officeChanges';
import { sessionOpened } from '../session/sessionSlice';

const RECENT_ORDERS = 10;
// Characters of JSON that the last answers of lists and reports may take, all together.
const ANSWER_BUDGET = 750_000;
const ANSWER_COUNT = 60;

const initialState = {
  cursor: null,
  syncedAt: null,
  orders: {},
  stock: {},
  services: {},
  // Orders opened lately. They are synced like the user's own, whatever becomes of them.
  recent: [],
  // The orders that the last sync asked after. One that is missing is not the user's to see.
  watched: [],
  notices: {},
  answers: {},
  // `[key, size]` of each answer, the latest first.
  answerSizes: [],
};

const applyChanges = (cache, { full, user, order_ids: ids, orders, stock, services }) => {
  const sent = new Map(orders.map((order) => [order.id, order]));
  const latest = (id) =>
    sent.has(id) ? copyWithStructuralSharing(cache.orders[id], sent.get(id)) : cache.orders[id];
  const held = Object.fromEntries(ids.map((id) => [id, latest(id)]).filter(([, order]) => order));
  return {
    orders: held,
    stock: withRecords(full ? {} : cache.stock, stock),
    services: withRecords(full ? {} : cache.services, services),
    notices: noticesAfterSync(cache.notices, cache.orders, held, user.id),
    // Without a cursor the next sync brings everything, which heals a cache that lost a row.
    ...(Object.keys(held).length < ids.length && { cursor: null }),
  };
};

const forgetAnswer = (cache, key) => {
  delete cache.answers[key];
  cache.answerSizes = cache.answerSizes.filter(([other]) => other !== key);
};

const cacheSlice = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    synced: (cache, { payload: { answer, watched, at } }) => {
      const before = original(cache);
      cache.cursor = answer.cursor;
      cache.syncedAt = at;
      cache.watched = copyWithStructuralSharing(before.watched, watched);
      if (answer.changed) Object.assign(cache, applyChanges(before, answer));
    },
    cursorRefused: (cache) => {
      cache.cursor = null;
    },
    orderCompleted: (cache, { payload: order }) => {
      cache.orders[order.id] = order;
    },
    orderOpened: (cache, { payload: id }) => {
      cache.recent = [id, ...cache.recent.filter((other) => other !== id)].slice(0, RECENT_ORDERS);
    },
    noticeDismissed: (cache, { payload: orderId }) => {
      delete cache.notices[orderId];
    },
    answerKept: (cache, { payload: { key, data } }) => {
      const size = JSON.stringify(data).length;
      const kept = copyWithStructuralSharing(original(cache).answers[key], data);
      forgetAnswer(cache, key);
      if (size > ANSWER_BUDGET / 2) return;
      cache.answers[key] = kept;
      cache.answerSizes.unshift([key, size]);
      const total = () => cache.answerSizes.reduce((sum, [, each]) => sum + each, 0);
      while (cache.answerSizes.length > ANSWER_COUNT || total() > ANSWER_BUDGET) {
        forgetAnswer(cache, cache.answerSizes.at(-1)[0]);
      }
    },
    answerWithdrawn: (cache, { payload: key }) => forgetAnswer(cache, key),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionOpened, (_, { payload }) => payload.cache ?? initialState),
});

export const {
  synced,
  cursorRefused,
  orderCompleted,
  orderOpened,
  noticeDismissed,
  answerKept,
  answerWithdrawn,
} = cacheSlice.actions;

export const selectSyncedAt = (state) => state.cache.syncedAt;

export const selectNotices = (state) => state.cache.notices;

export default cacheSlice;
