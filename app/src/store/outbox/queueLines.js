import Big from 'big.js';
import { toQuantity } from '../../../../domain/decimal.js';
import { LINE_FIELDS } from '../../../../domain/lines.js';
import { lineChangeSchemas } from '../../../../domain/schemas/orders.js';
import { checked, Problem } from '../../utils/Problem';
import { queueOnOrder } from './queueWork';

// Each action gives `{ lineId, undo }`, where `undo` is the action that takes it back.

const checkedQuantity = (kind, typed) => {
  const { quantity } = LINE_FIELDS[kind];
  return checked(lineChangeSchemas[kind], { [quantity]: typed })[quantity];
};

const labelsOf = ({ name, sku, unit }) => ({ name, sku, unit });

const lineIn = (order, kind, lineId) => {
  const line = order.lines[kind].find((each) => each.id === lineId);
  if (!line) throw new Problem('line_cancelled');
  return line;
};

const queueNew = async (order, add, kind, source, typed) => {
  const { id: lineId } = await add('add_line', {
    kind,
    sourceId: source.id,
    ...labelsOf(source),
    quantity: checkedQuantity(kind, typed),
    price: source.price,
  });
  return { lineId, undo: cancelLine(order.id, kind, lineId) };
};

const queueChange = async (order, add, kind, line, typed) => {
  const quantity = checkedQuantity(kind, typed);
  const before = line[LINE_FIELDS[kind].quantity];
  if (quantity !== before) {
    await add('change_line', { kind, lineId: line.id, ...labelsOf(line), quantity });
  }
  return { lineId: line.id, undo: changeLine(order.id, kind, line.id, before) };
};

const queueCancel = async (order, add, kind, line) => {
  const fields = LINE_FIELDS[kind];
  const quantity = line[fields.quantity];
  await add('cancel_line', { kind, lineId: line.id, ...labelsOf(line), quantity });
  // Cancelling is final, so Undo adds the same line anew.
  const source = { id: line[fields.source], ...labelsOf(line), price: line[fields.price] };
  return { lineId: line.id, undo: addLine(order.id, kind, source, quantity) };
};

const queueStep = (order, add, kind, line, step) => {
  const quantity = Big(line[LINE_FIELDS[kind].quantity]).plus(step);
  return quantity.gt(0)
    ? queueChange(order, add, kind, line, toQuantity(quantity))
    : queueCancel(order, add, kind, line);
};

/** `source` is the stock item or the service. Travel has none, and takes the company's rate. */
export const addLine = (orderId, kind, source, quantity) => (dispatch, getState) => {
  const priced = source ?? { price: getState().session.company.km_rate };
  return dispatch(
    queueOnOrder(orderId, (order, add) => queueNew(order, add, kind, priced, quantity)),
  );
};

/** Raises the line that already has this item at this price, or else adds one. */
export const addOne = (orderId, kind, source) =>
  queueOnOrder(orderId, (order, add) => {
    const fields = LINE_FIELDS[kind];
    const line = order[kind].findLast(
      (each) => each[fields.source] === source.id && Big(each[fields.price]).eq(source.price),
    );
    return line ? queueStep(order, add, kind, line, 1) : queueNew(order, add, kind, source, '1');
  });

const lineAction = (queueIt) => (orderId, kind, lineId, amount) =>
  queueOnOrder(orderId, (order, add) =>
    queueIt(order, add, kind, lineIn(order, kind, lineId), amount),
  );

export const changeLine = lineAction(queueChange);

export const stepLine = lineAction(queueStep);

export const cancelLine = lineAction(queueCancel);
