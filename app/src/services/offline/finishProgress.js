import { orderDigest, signatureCovers } from '../../../../domain/signature.js';
import { isFinish, isRefused, isUnsent } from './sendingOrder';

const signedOnThisDevice = (order, entry) => {
  const { signerName, digest } = entry.details;
  const isOutdated = entry.problem?.code === 'signature_outdated';
  if (isOutdated || !signatureCovers(digest, order)) return { state: 'outdated', signerName };
  return { state: isRefused(entry) ? 'refused' : 'waiting', signerName, error: entry.problem };
};

// The server keeps the signature and the signer's name when it refuses completion for stock.
const signedOnTheServer = (order, cached) => {
  const signerName = cached.signer_name;
  const isUnchanged = cached.signed && orderDigest(order) === orderDigest(cached);
  if (!isUnchanged) return { state: 'outdated', signerName };
  if (!cached.short_item) return { state: 'ready', signerName };
  const error = { code: 'not_enough_stock', params: { item: cached.short_item } };
  return { state: 'refused', signerName, error };
};

/** How far an open order has come from "signed" to "finished", or null before it is signed. */
export const finishProgress = (order, cached, entries) => {
  const entry = entries.findLast((other) => isFinish(other) && isUnsent(other));
  if (!entry && !(cached.signature_key && cached.signer_name)) return null;
  const progress = entry ? signedOnThisDevice(order, entry) : signedOnTheServer(order, cached);
  const isBlocked = entries.some((other) => !isFinish(other) && isRefused(other));
  return isBlocked ? { state: 'blocked', signerName: progress.signerName } : progress;
};
