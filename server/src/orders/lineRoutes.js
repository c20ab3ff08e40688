import { LINE_KINDS } from '../../../domain/lines.js';
import { changeSchema, lineChangeSchemas, newLineSchemas } from '../../../domain/schemas/orders.js';
import { addLine } from './addingLines.js';
import { cancelLine, changeLine, getLine } from './correctingLines.js';
import { KEPT_ASIDE } from './lines.js';

const lineRoute = (route, write) => ({
  ...route,
  access: 'signed_in',
  write: async (tx, input, { reply }) => {
    const result = await write(tx, input);
    if (result === KEPT_ASIDE) reply.code(202);
    return result;
  },
});

export default LINE_KINDS.flatMap((kind) => [
  lineRoute(
    {
      route: `POST /orders/:id/${kind}`,
      summary: `Adds a line to an order’s ${kind}. A queued one that finds the order closed gets 202`,
      body: newLineSchemas[kind],
      status: 201,
    },
    (tx, { id, body }) => addLine(tx, id, kind, body),
  ),
  lineRoute(
    {
      route: `PATCH /orders/:id/${kind}/:line`,
      summary: `Corrects a line of an order’s ${kind}`,
      body: lineChangeSchemas[kind],
      record: (tx, { id, line }) => getLine(tx, { orderId: id, kind, lineId: line }),
    },
    (tx, { id, line, body }) => changeLine(tx, { orderId: id, kind, lineId: line }, body),
  ),
  lineRoute(
    {
      route: `POST /orders/:id/${kind}/:line/cancel`,
      summary: `Cancels a line of an order’s ${kind}`,
      body: changeSchema,
    },
    (tx, { id, line, body }) => cancelLine(tx, { orderId: id, kind, lineId: line }, body),
  ),
]);
