import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { toQuantity } from './decimal.js';
import { siteAddress } from './devices.js';
import { LINE_FIELDS, LINE_KINDS } from './lines.js';
import { orderTotals } from './totals.js';

/** The size in pixels at which the app exports a signature. */
export const SIGNATURE_SIZE = { width: 900, height: 400 };

const shownLines = (order, kind) => {
  const { source, quantity, price } = LINE_FIELDS[kind];
  const describe = (line) => [
    source && [line[source], line.name],
    toQuantity(line[quantity]),
    toQuantity(line[price]),
  ];
  return order[kind].map((line) => JSON.stringify(describe(line))).sort();
};

/**
 * A fingerprint of what the customer sees above the pad. Unsent signatures on phones hold one, so
 * its content is a stored format.
 */
export const orderDigest = (order) => {
  const { customer, device } = order;
  const { vat, total } = orderTotals(order);
  const shown = [
    [customer.id, customer.name, siteAddress(order)],
    [device.id, device.type, device.make, device.model, device.serial],
    order.work_note,
    LINE_KINDS.map((kind) => shownLines(order, kind)),
    vat,
    total,
  ];
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(shown))));
};

/** Switching warranty on only lowers what was signed for, so the signature still holds. */
export const signatureCovers = (digest, order) =>
  digest === orderDigest(order) ||
  (order.is_warranty && digest === orderDigest({ ...order, is_warranty: false }));
