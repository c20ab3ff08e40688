import { signerSchema } from '../../../../domain/schemas/orders.js';
import { signatureCovers } from '../../../../domain/signature.js';
import { isFinish, isRefused, isUnsent, mustWait } from '../../services/offline/sendingOrder';
import { newId } from '../../utils/ids';
import { checked, Problem } from '../../utils/Problem';
import { atMost } from '../../utils/taskQueues';
import { selectIsOnline } from '../sync/connectionSlice';
import { syncNow } from '../sync/syncNow';
import { retryEntry } from './attention';
import { selectEntries } from './outboxSlice';
import { queueOnOrder } from './queueWork';

// How long a customer is kept waiting on a weak signal. The app goes on trying afterwards.
const PATIENCE_MS = 8000;

const unsentFinish = (state, orderId) =>
  selectEntries(state).findLast(
    (entry) => entry.orderId === orderId && isFinish(entry) && isUnsent(entry),
  );

/** Gives the `outcome`: `completed`, or `waiting` for a connection. Throws the server's refusal. */
const tryAtOnce = (orderId) => async (dispatch, getState) => {
  const wasOnline = selectIsOnline(getState());
  const round = dispatch(syncNow());
  if (wasOnline) await atMost(PATIENCE_MS, round);
  const entry = unsentFinish(getState(), orderId);
  // Signed out meanwhile, the entry is out of sight but still waiting.
  if (!entry) return { outcome: getState().session.token ? 'completed' : 'waiting' };
  if (isRefused(entry)) throw new Problem(entry.problem.code, entry.problem);
  if (mustWait(entry, selectEntries(getState()).filter(isRefused))) {
    throw new Problem('finish_blocked');
  }
  return { outcome: 'waiting' };
};

/** `digest` is that of the order as the signer saw it. */
export const signAndFinish =
  (orderId, { pngBase64, signerName, digest }) =>
  async (dispatch, _, { signatures }) => {
    await dispatch(
      queueOnOrder(orderId, async (order, add) => {
        if (order.status !== 'in_progress') throw new Problem('order_not_started');
        if (!signatureCovers(digest, order)) throw new Problem('signature_outdated');
        const signer = checked(signerSchema, { signer_name: signerName });
        const id = newId();
        await signatures.save(id, pngBase64);
        await add('finish', { signerName: signer.signer_name, digest }, id).catch(async (error) => {
          await signatures.remove(id);
          throw error;
        });
      }),
    );
    return dispatch(tryAtOnce(orderId));
  };

const finishWithServerSignature = (orderId) =>
  queueOnOrder(orderId, (order, add) => {
    if (!order.finish) throw new Problem('signature_missing');
    if (order.finish.state === 'outdated') throw new Problem('signature_outdated');
    return add('finish', {
      signerName: order.signer_name,
      digest: order.digest,
      serverSignatureKey: order.signature_key,
    });
  });

/** Asks again for completion with the signature already given, as after a receipt of stock. */
export const finishSigned = (orderId) => async (dispatch, getState) => {
  const entry = unsentFinish(getState(), orderId);
  await dispatch(entry ? retryEntry(entry.id) : finishWithServerSignature(orderId));
  return dispatch(tryAtOnce(orderId));
};
