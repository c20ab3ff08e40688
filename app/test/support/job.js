import { phoneOf } from './phone';

/** A firm with one item, one service and one assigned order, and its technician's synced phone. */
export const newJob = async (standIn, { item: itemFields, order: orderFields } = {}) => {
  const firm = await standIn.newFirm();
  const item = await firm.addItem(itemFields);
  const service = await firm.addService();
  const { id } = await firm.addOrder({ assignee_id: firm.technician.id, ...orderFields });
  const path = `/orders/${id}`;
  const phone = await phoneOf(firm.technician);
  return { ...firm, item, service, id, path, phone, onServer: () => firm.manager.get(path) };
};

/** Each outbox entry in brief, such as `add_line refused forbidden`. */
export const outboxOf = (phone) =>
  phone.outbox.map(({ type, status, problem }) =>
    [type, status, problem?.code].filter(Boolean).join(' '),
  );
