import { createHash } from 'node:crypto';
import { isOpen } from '../../../domain/orderStatus.js';
import { orderDigest, signatureCovers } from '../../../domain/signature.js';
import { findVisible } from '../access/visibility.js';
import { plausibleInstant } from '../clock.js';
import { prepared } from '../database/prepared.js';
import { insert, update, writeForCompany } from '../database/writes.js';
import { readSignature } from '../documents/signatureImage.js';
import { Problem } from '../problem.js';
import { withSignedContent } from './orderDetail.js';
import { recordEvent } from './timeline.js';

const selectSignature = prepared(({ db }, { orderId, key }) =>
  db
    .selectFrom('signatures')
    .select(['digest', 'signed_at', 'png'])
    .where('id', '=', key)
    .where('order_id', '=', orderId),
);

export const findSignature = async (context, orderId, key) =>
  (await selectSignature(context, { orderId, key }))[0];

/** The same upload always gets the same key, so that a retry stores nothing new. */
const signatureKey = (orderId, digest, upload) =>
  createHash('sha256').update(orderId).update(digest).update(upload).digest('base64url');

export const storeSignature = async (tx, orderId, { upload, png, covers, signed_at }) => {
  const order = await withSignedContent(tx, await findVisible(tx, 'orders', orderId));
  const digest = covers ?? order.digest ?? orderDigest(order);
  const key = signatureKey(orderId, digest, upload);
  const isStored = Boolean(await findSignature(tx, orderId, key));
  if (order.status === 'completed' && isStored) return key;
  if (!isOpen(order)) throw new Problem('order_closed');
  if (covers && !signatureCovers(covers, order)) throw new Problem('signature_outdated');
  if (isStored) return key;
  const signedAt = plausibleInstant(signed_at, order.started_at ?? order.created_at, tx.now);
  await insert(tx, 'signatures', { id: key, order_id: orderId, digest, png, signed_at: signedAt });
  await update(tx, 'orders', orderId, {
    signature_key: key,
    signed_digest: digest,
    signer_name: null,
  });
  await recordEvent(tx, orderId, 'signed');
  return key;
};

export const signOrder = async (context, orderId, upload, query) => {
  await findVisible(context, 'orders', orderId);
  if (!Buffer.isBuffer(upload)) throw new Problem('signature_unreadable');
  // The image is read before the write, so that it holds up nobody else's.
  const signature = { ...query, upload, png: await readSignature(upload) };
  const store = (tx) => storeSignature(tx, orderId, signature);
  return writeForCompany(context.db, context.company.id, store, context.user);
};
