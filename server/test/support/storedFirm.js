import { hash } from 'node:crypto';

const LISTS = ['users', 'customers', 'services', 'stock', 'orders', 'reports/payroll'];

// These follow the calendar, not the data.
const withoutToday = (key, value) =>
  ['delayed', 'warranty_status'].includes(key) ? undefined : value;

/** All that a manager can read of a small firm, by path, with each PDF as its hash. */
export const viewOfFirm = async (manager) => {
  const view = {};
  const read = async (path) => {
    const body = await manager.get(path);
    view[path] = Buffer.isBuffer(body) ? hash('sha256', body) : body;
  };
  for (const path of ['company', 'time-entries', ...LISTS]) await read(`/${path}`);
  for (const { id } of view['/stock'].items) await read(`/stock/${id}/movements`);
  for (const { id } of view['/reports/payroll'].items) await read(`/reports/${id}/pdf`);
  for (const { id, pdf_key } of view['/orders'].items) {
    await read(`/orders/${id}`);
    if (pdf_key) await read(`/orders/${id}/pdf`);
  }
  return JSON.parse(JSON.stringify(view, withoutToday));
};
