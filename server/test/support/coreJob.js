import { signOrder } from './firm.js';
import { signaturePng } from './signatures.js';

const PNG = await signaturePng();

/** A started order with `qty` of an item, signed. `POST ${path}/complete` with `signed` ends it. */
export const signedOrder = async (firm, item, qty = '2') => {
  const { technician } = firm;
  const { id } = await firm.addOrder({ assignee_id: technician.id });
  const path = `/orders/${id}`;
  await technician.post(`${path}/start`);
  await technician.post(`${path}/parts`, { item_id: item.id, qty });
  return { id, path, signed: await signOrder(technician, id, PNG) };
};

/** The whole job, at 2 × 15.00 + 60.00 + 40 km × 0.50 + 20% = 132.00, with its `pdf`. */
export const completedOrder = async (firm) => {
  const { technician } = firm;
  const item = await firm.addItem({ qty: '5' });
  const { id, path } = await signedOrder(firm, item);
  await technician.post(`${path}/services`, { service_id: (await firm.addService()).id, qty: '1' });
  await technician.post(`${path}/travel`, { km: '40' });
  const order = await technician.post(`${path}/complete`, await signOrder(technician, id, PNG));
  return { ...order, path, item, pdf: await technician.get(`${path}/pdf`) };
};
