import { randomUUID } from 'node:crypto';
import { COMPANY } from '../../../server/test/support/firm.js';

const WEIGHTS = {
  reassign: 3,
  reschedule: 2,
  switchWarranty: 1,
  switchParts: 2,
  writeNote: 1,
  addLine: 2,
  cancelLine: 1,
  cancelOrder: 1,
  reprice: 2,
  changeVat: 1,
  receiveStock: 3,
};

/** The manager changes something at a desk. The server may refuse it, as on a closed order. */
export const officeMove = (world) => {
  const { dice, firm, ledger, workers, items, service } = world;
  const { call } = firm.manager;
  const path = `/orders/${dice.pick(world.orderIds)}`;
  const newId = () => {
    const id = randomUUID();
    ledger.officeWrites.add(id);
    return id;
  };
  const edit = (fields) => call('PATCH', path, { ...fields, change_id: newId() });

  const moves = {
    reassign: () => edit({ assignee_id: dice.pick(workers).id }),
    reschedule: () => edit({ due_date: `2031-03-1${dice.below(9)}`, priority: 'urgent' }),
    switchWarranty: () => edit({ is_warranty: dice.chance(0.5) }),
    switchParts: () => edit({ parts_allowed: dice.chance(0.5) }),
    writeNote: () => edit({ work_note: `Office note ${dice.below(100)}` }),
    addLine: () =>
      call('POST', `${path}/services`, { id: newId(), service_id: service.id, qty: 1 }),
    cancelLine: async () => {
      const [line] = (await firm.manager.get(path)).parts;
      if (line) await call('POST', `${path}/parts/${line.id}/cancel`, { change_id: newId() });
    },
    cancelOrder: () => call('POST', `${path}/cancel`, { reason: 'Called off', change_id: newId() }),
    reprice: () => call('PATCH', `/stock/${dice.pick(items).id}`, { price: 10 + dice.below(9) }),
    changeVat: () => call('PUT', '/company', { ...COMPANY, vat_rate: dice.pick(['20', '21']) }),
    receiveStock: () =>
      call('POST', `/stock/${dice.pick(items).id}/movements`, { delta: 5, reason: 'receipt' }),
  };
  return moves[dice.weighted(WEIGHTS)]();
};
