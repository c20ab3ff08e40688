import OrderService from '../../services/api/orders/OrderService';
import { requestFor } from '../../services/offline/entryRequests';
import {
  correctedId,
  isFinish,
  isRefused,
  laneOf,
  mustWait,
  nextToSend,
} from '../../services/offline/sendingOrder';
import { attempt, isTransient, Problem } from '../../utils/Problem';
import { orderCompleted } from '../cache/cacheSlice';
import { endsSession, send } from '../send';
import { entriesSet, selectEntries, selectEntry } from './outboxSlice';
import { editOutbox } from './storedOutbox';

const record = (id, outcome) => (dispatch, getState) =>
  dispatch(
    editOutbox(async ({ put }) => {
      const entry = selectEntry(getState(), id);
      if (!entry) return;
      const updated = { ...entry, ...outcome };
      // If the device is too full to note the outcome, sending again later does no harm.
      if ((await attempt(put(updated))).error) dispatch(entriesSet([updated]));
    }),
  );

const uploadSignature =
  (entry) =>
  async (dispatch, _, { signatures }) => {
    const png = await signatures.read(entry.id);
    if (!png) throw new Problem('signature_missing');
    const params = { covers: entry.details.digest, signed_at: entry.queuedAt };
    const answer = await dispatch(send(OrderService.uploadSignature(entry.orderId, png, params)));
    await dispatch(record(entry.id, { signatureKey: answer.signature_key }));
    return answer.signature_key;
  };

const deliverFinish = (entry) => async (dispatch, getState) => {
  const { signerName, serverSignatureKey } = entry.details;
  const signatureKey = serverSignatureKey ?? (await dispatch(uploadSignature(entry)));
  // A line may have been added, or the signature replaced, while the picture was on its way.
  if (!selectEntry(getState(), entry.id) || mustWait(entry, selectEntries(getState()))) return {};
  const body = { signature_key: signatureKey, signer_name: signerName };
  dispatch(orderCompleted(await dispatch(send(OrderService.complete(entry.orderId, body)))));
  return { status: 'sent' };
};

const deliverWrite = (entry) => async (dispatch) => {
  const answer = await dispatch(send(requestFor(entry)));
  return answer.kept_aside
    ? { status: 'kept_aside', problem: { code: 'kept_aside' } }
    : { status: 'sent' };
};

// The server never had it, so a correction goes into the refused entry, which gets a new try.
const correctRefused = (correction, refused) =>
  editOutbox(async ({ put, remove }) => {
    if (correction.type !== 'change_line') return remove([refused, correction]);
    const details = { ...refused.details, quantity: correction.details.quantity };
    await put({ ...refused, details, status: 'waiting', problem: undefined });
    return remove([correction]);
  });

/**
 * Sends what is waiting, in order. An entry that the server fails on holds back only its own order.
 * @throws {Problem} when nothing more can be sent for now.
 */
export const sendOutbox = () => async (dispatch, getState) => {
  const stalledLanes = new Set();
  for (let entry; (entry = nextToSend(selectEntries(getState()), stalledLanes));) {
    const addition = selectEntry(getState(), correctedId(entry));
    if (addition && isRefused(addition)) {
      await dispatch(correctRefused(entry, addition));
      continue;
    }
    const deliver = isFinish(entry) ? deliverFinish : deliverWrite;
    const { data: outcome, error } = await attempt(dispatch(deliver(entry)));
    if (!error) {
      await dispatch(record(entry.id, outcome));
    } else if (!isTransient(error) && !endsSession(error)) {
      await dispatch(record(entry.id, { status: 'refused', problem: error.toJSON() }));
    } else if (error.status === 500) {
      stalledLanes.add(laneOf(entry));
    } else {
      throw error;
    }
  }
};
