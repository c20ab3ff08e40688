import { v7 as newId } from 'uuid';
import { companyRows } from '../access/visibility.js';
import { rememberPrice } from '../catalog/prices.js';
import { toRow } from '../database/columns.js';
import { rowLimit } from '../database/lists.js';
import { Problem } from '../problem.js';
import { insertUser } from '../users/users.js';

/** Makes a company that still needs its setup, and gives the id of its first manager. */
export const foundCompany = async (db, email) => {
  const company = { id: newId(), sync_epoch: newId(), created_at: new Date().toISOString() };
  await db.insertInto('companies').values(company).execute();
  return insertUser({ db, company }, { email, role: 'manager' });
};

const hasOrders = async (context) =>
  Boolean(await companyRows(context, 'orders').select('id').limit(rowLimit(1)).executeTakeFirst());

export const presentCompany = async (context) => {
  const { revision, sync_epoch, created_at, ...company } = context.company;
  return { ...company, has_orders: await hasOrders(context) };
};

export const changeCompany = async (tx, changes) => {
  const before = tx.company;
  if (changes.currency !== before.currency && (await hasOrders(tx))) {
    throw new Problem('currency_fixed');
  }
  if (before.set_up) await rememberPrice(tx, before.id, before.km_rate, changes.km_rate);
  const company = await tx.db
    .updateTable('companies')
    .set(toRow({ ...changes, set_up: true }))
    .where('id', '=', before.id)
    .returningAll()
    .executeTakeFirst();
  return presentCompany({ ...tx, company });
};
