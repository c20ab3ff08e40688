import assert from 'node:assert/strict';
import { sum } from '../../../domain/decimal.js';
import { isOpen } from '../../../domain/orderStatus.js';

const QUEUED_EVENTS = /^(line_|kept_aside|started|held|resumed|changed)/;

const isSameSubject = (one, other) =>
  one.orderId === other.orderId &&
  one.details.lineId === other.details.lineId &&
  (one.details.lineId ||
    one.type.replace('resume', 'hold') === other.type.replace('resume', 'hold'));

/** Its author saw it refused and gave it up or did it anew, or it corrected a line in that state. */
const wasWithdrawn = (write, later, { refused, dismissed }) => {
  if (refused.has(write.details.lineId)) return true;
  if (refused.has(write.id) && dismissed.has(write.id)) return true;
  if (write.type === 'add_line') {
    return refused.has(write.id) && later.some((next) => next.details.lineId === write.id);
  }
  const isReplaceable = write.type === 'finish' || (refused.has(write.id) && write.orderId);
  return isReplaceable && later.some((next) => isSameSubject(write, next));
};

const isOnServer = (write, { orders, recordIds }, ledger) => {
  if (write.type === 'finish') {
    const order = orders.find(({ id }) => id === write.orderId);
    const shown = (name) => ledger.shownToSigner.get(name).digest;
    return (
      order.status === 'completed' && shown(order.signer_name) === shown(write.details.signerName)
    );
  }
  // A change that finds things already as it wants them leaves no record.
  const mayChangeNothing = write.type !== 'add_line' && write.type !== 'time_entry';
  return recordIds.has(write.id) || (mayChangeNothing && ledger.accepted.has(write.id));
};

const isUnderAttention = ({ id, type, orderId, phone }) => {
  const entry = phone.outbox.find((each) => each.id === id);
  const isHeldUp = phone.outbox.some(
    (each) => each.orderId === orderId && each.status === 'refused',
  );
  return Boolean(entry) && (Boolean(entry.problem) || (type === 'finish' && isHeldUp));
};

const nothingIsLost = ({ ledger }, server) => {
  const writes = [...ledger.confirmed.values()];
  writes.forEach((write, index) => {
    const later = writes.slice(index + 1).filter(({ phone }) => phone === write.phone);
    assert.ok(
      isOnServer(write, server, ledger) ||
        isUnderAttention(write) ||
        wasWithdrawn(write, later, ledger),
      `Lost: ${write.type} ${JSON.stringify(write.details)}`,
    );
  });
};

const nothingIsDoubled = ({ ledger }, { orders, timeEntries }) => {
  const events = orders.flatMap((order) => order.timeline);
  for (const record of [...events.filter(({ kind }) => QUEUED_EVENTS.test(kind)), ...timeEntries]) {
    assert.ok(
      ledger.confirmed.has(record.id) || ledger.officeWrites.has(record.id),
      `Doubled: ${JSON.stringify(record)}`,
    );
  }
};

const writesKeepTheirOrder = ({ ledger, people }, { orders }) => {
  for (const order of orders) {
    const arrived = order.timeline.map((event) => event.id);
    for (const { phone } of people) {
      const positions = [...ledger.confirmed.values()]
        .filter((write) => write.phone === phone && arrived.includes(write.id))
        .filter(({ id, details }) => !ledger.refused.has(id) && !ledger.refused.has(details.lineId))
        .map(({ id }) => arrived.indexOf(id));
      assert.ok(
        positions.every((position, index) => index === 0 || positions[index - 1] < position),
        `Out of order on ${order.number}`,
      );
    }
  }
};

const stockAddsUp = (_, { orders, stock }) => {
  for (const { item, movements } of stock) {
    const total = (rows, field) => sum(rows.map((row) => row[field])).toFixed();
    const usedBy = (some) =>
      some.flatMap((order) => order.parts).filter((line) => line.item_id === item.id);
    const completed = usedBy(orders.filter((order) => order.status === 'completed'));
    const taken = movements.filter((movement) => movement.reason === 'order');
    assert.equal(item.qty, total(movements, 'delta'), 'Stock differs from its movements');
    assert.ok(Number(item.qty) >= 0, 'Stock is below zero');
    assert.equal(total(taken, 'delta').replace('-', ''), total(completed, 'qty'), 'Stock taken');
    assert.equal(item.reserved, total(usedBy(orders.filter(isOpen)), 'qty'), 'Stock reserved');
  }
};

const contentOf = ({ parts, services, travel, work_note: note, subtotal }) =>
  [
    ...[...parts, ...services].map((line) => `${line.qty} × ${line.name} = ${line.amount}`).sort(),
    ...travel.map((trip) => `${trip.km} km = ${trip.cost}`).sort(),
    note,
    subtotal,
  ].join('; ');

const completedAsSigned = ({ ledger }, { orders }) => {
  for (const order of orders.filter(({ status }) => status === 'completed')) {
    const shown = ledger.shownToSigner.get(order.signer_name);
    assert.equal(
      contentOf(order),
      contentOf(shown),
      `${order.number} differs from what was signed`,
    );
    assert.equal(
      order.total,
      order.is_warranty ? '0.00' : shown.total,
      'Total differs from signed',
    );
  }
};

const phonesAgreeWithServer = ({ people }, { orders }) => {
  for (const { phone, person } of people) {
    for (const order of orders.filter((each) => each.assignee_id === person.id && isOpen(each))) {
      const view = (seen) => [contentOf(seen), seen.status, seen.total, seen.hold_reason];
      assert.deepEqual(view(phone.order(order.id)), view(order), 'A phone shows another order');
    }
  }
};

const readServer = async ({ firm: { manager }, orderIds, items, day }) => {
  const orders = await Promise.all(orderIds.map((id) => manager.get(`/orders/${id}`)));
  const { items: timeEntries } = await manager.get(`/time-entries?from=${day}&to=${day}`);
  const stock = await Promise.all(
    items.map(async ({ id }) => ({
      item: await manager.get(`/stock/${id}`),
      movements: (await manager.get(`/stock/${id}/movements`)).items,
    })),
  );
  const records = [...orders.flatMap((order) => order.timeline), ...timeEntries];
  return { orders, timeEntries, stock, recordIds: new Set(records.map(({ id }) => id)) };
};

const INVARIANTS = [
  nothingIsDoubled,
  nothingIsLost,
  writesKeepTheirOrder,
  stockAddsUp,
  completedAsSigned,
  phonesAgreeWithServer,
];

/** Holds at every moment: a line that is both in the outbox and in the cache shows once. */
export const checkScreen = (phone, orderIds) => {
  for (const order of orderIds.map((id) => phone.order(id)).filter(Boolean)) {
    const ids = Object.values(order.lines).flatMap((lines) => lines.map((line) => line.id));
    assert.equal(new Set(ids).size, ids.length, `A line shows twice on ${order.number}`);
  }
};

/** Throws unless the end of a run is right, and gives the orders as the server has them. */
export const checkInvariants = async (world) => {
  const server = await readServer(world);
  assert.equal(world.ledger.serverErrors.join(), '', 'The server failed');
  for (const invariant of INVARIANTS) invariant(world, server);
  return server.orders;
};
