import { isManager } from '../../../domain/roles.js';
import { searchText } from '../../../domain/search.js';
import { findVisible, visible } from '../access/visibility.js';
import { endSessionsOf } from '../accounts/sessions.js';
import { directoryPage, searchColumns } from '../database/lists.js';
import { insert, update } from '../database/writes.js';
import { Problem } from '../problem.js';

export const presentUser = ({ password_hash, sort_name, search_text, ...user }) => ({
  ...user,
  has_password: password_hash !== null,
});

export const userSearchColumns = ({ name, email }) =>
  searchColumns(name, searchText([name, email]));

/** Looks across companies, since an e-mail alone tells who signs in. */
export const findUserByEmail = (db, email) =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

const assertEmailFree = async (db, email) => {
  if (await findUserByEmail(db, email)) throw new Problem('email_in_use');
};

export const getUser = async (context, id) => presentUser(await findVisible(context, 'users', id));

export const listUsers = (context, query) =>
  directoryPage(visible(context, 'users'), 'users', query, presentUser);

/** Someone invited by e-mail alone goes by it until they give a name. */
export const insertUser = async (tx, fields) => {
  const user = { name: fields.email, ...fields };
  await assertEmailFree(tx.db, user.email);
  return insert(tx, 'users', { ...user, ...userSearchColumns(user) });
};

const isActiveManager = (user) => user.active && isManager(user);

// A manager who never set a password could not take over.
const assertAnotherManager = (tx, id) =>
  visible(tx, 'users')
    .select('id')
    .where('role', '=', 'manager')
    .where('active', '=', 1)
    .where('password_hash', 'is not', null)
    .where('id', '!=', id)
    .executeTakeFirstOrThrow(() => new Problem('last_manager'));

/** Orders show their assignee, so devices that hold one must get it again. */
const resendOpenOrdersOf = (tx, id) =>
  tx.db
    .updateTable('orders')
    .set({ revision: tx.company.revision })
    .where('company_id', '=', tx.company.id)
    .where('assignee_id', '=', id)
    .where('closed_at', 'is', null)
    .execute();

export const changeUser = async (tx, id, changes) => {
  const before = await findVisible(tx, 'users', id);
  const after = { ...before, ...changes };
  if (isActiveManager(before) && !isActiveManager(after)) await assertAnotherManager(tx, id);
  if (after.email !== before.email) await assertEmailFree(tx.db, after.email);
  // Sign-ins stay while someone is deactivated, so that their phone can be told why it is refused.
  if (after.active && !before.active) await endSessionsOf(tx.db, id);
  await update(tx, 'users', id, { ...changes, ...userSearchColumns(after) });
  await resendOpenOrdersOf(tx, id);
  return getUser(tx, id);
};
