import { weakMapMemoize } from '@reduxjs/toolkit';
import { LINE_FIELDS, LINE_KINDS } from '../../../../domain/lines.js';
import { isDelayed, isOpen, statusAfter } from '../../../../domain/orderStatus.js';
import { orderDigest } from '../../../../domain/signature.js';
import { lineAmount, orderTotals } from '../../../../domain/totals.js';
import { finishProgress } from './finishProgress';
import { isFinish, isRefused, isWaiting } from './sendingOrder';

const byKind = (linesOf) => Object.fromEntries(LINE_KINDS.map((kind) => [kind, linesOf(kind)]));

const withQuantity = (kind, line, value) => {
  const { quantity, price, amount } = LINE_FIELDS[kind];
  return { ...line, [quantity]: value, [amount]: lineAmount(value, line[price]) };
};

const newLine = ({ id, orderId, details: { kind, sourceId, quantity, price, ...labels } }) => {
  const fields = LINE_FIELDS[kind];
  const source = fields.source && { [fields.source]: sourceId, ...labels };
  return withQuantity(kind, { id, order_id: orderId, ...source, [fields.price]: price }, quantity);
};

// A line that a tap leaves alone stays the same object, so that its row does not render again.
const sentLine = weakMapMemoize((line) => ({ ...line, syncState: 'sent' }));

const addedLine = weakMapMemoize((entry) => ({ ...newLine(entry), syncState: entry.status }));

const changedLine = weakMapMemoize((line, entry) => {
  if (isRefused(entry)) return { ...line, syncState: 'refused' };
  return {
    ...withQuantity(entry.details.kind, line, entry.details.quantity),
    syncState: line.syncState === 'sent' ? entry.status : line.syncState,
  };
});

const applyToLines = (lines, entry) => {
  const { lineId } = entry.details;
  if (entry.type === 'add_line') return [...lines, addedLine(entry)];
  if (entry.type === 'cancel_line' && !isRefused(entry)) {
    return lines.filter((line) => line.id !== lineId);
  }
  return lines.map((line) => (line.id === lineId ? changedLine(line, entry) : line));
};

const HEADER_CHANGES = {
  start: (order, { queuedAt }) => ({
    status: statusAfter(order.status, 'start') ?? order.status,
    started_at: order.started_at ?? queuedAt,
    hold_reason: null,
  }),
  hold: (_, { details }) => ({ hold_reason: details.reason }),
  resume: () => ({ hold_reason: null }),
  work_note: (_, { details }) => ({ work_note: details.text }),
};

const applyToHeader = (order, entry) =>
  isRefused(entry) ? order : { ...order, ...HEADER_CHANGES[entry.type]?.(order, entry) };

/**
 * The server's order with its outbox entries played over it, and its totals worked out again.
 * `lines` also holds the new lines that were refused, which count for nothing.
 */
export const projectOrder = (cached, { vatRate, today, entries }) => {
  // The server files each write in the timeline under the entry's id, so none is played twice.
  const included = new Set(cached.timeline.map((event) => event.id));
  const pending = entries.filter(
    (entry) => isOpen(cached) && entry.status !== 'kept_aside' && !included.has(entry.id),
  );
  const lines = byKind((kind) =>
    pending
      .filter((entry) => entry.details.kind === kind)
      .reduce(
        applyToLines,
        cached[kind].map((line) => sentLine(line)),
      ),
  );
  if (!isOpen(cached)) return { ...cached, lines, unsentCount: 0, refusedCount: 0, finish: null };

  const refused = new Set(pending.filter(isRefused).map((entry) => entry.id));
  const order = {
    ...pending.reduce(applyToHeader, cached),
    ...byKind((kind) => lines[kind].filter((line) => !refused.has(line.id))),
    vat_rate: vatRate,
  };
  const writes = entries.filter((entry) => !isFinish(entry));
  return {
    ...order,
    ...orderTotals(order),
    lines,
    digest: orderDigest(order),
    delayed: isDelayed(order, today),
    hasUnsyncedWork: pending.length > 0,
    unsentCount: writes.filter(isWaiting).length,
    refusedCount: writes.filter(isRefused).length,
    finish: finishProgress(order, cached, entries),
  };
};
