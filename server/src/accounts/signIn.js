import { findVisible } from '../access/visibility.js';
import { foundCompany, presentCompany } from '../company/company.js';
import { update, writeForCompany } from '../database/writes.js';
import { invalidField, Problem } from '../problem.js';
import { findUserByEmail, presentUser, userSearchColumns } from '../users/users.js';
import { findInvite, revokeInvites } from './invites.js';
import { checkPassword, forgetFailures, hashPassword } from './passwords.js';
import { endSessionsOf, startSession } from './sessions.js';

const signedIn = async (db, user) => {
  const company = await db
    .selectFrom('companies')
    .selectAll()
    .where('id', '=', user.company_id)
    .executeTakeFirst();
  return {
    token: await startSession(db, user.id),
    user: presentUser(user),
    company: await presentCompany({ db, company }),
  };
};

export const signIn = async (db, { email, password }) => {
  const user = await findUserByEmail(db, email);
  if (!(await checkPassword(db, email, user?.password_hash, password))) {
    throw new Problem('wrong_login');
  }
  if (!user.active) throw new Problem('deactivated');
  return signedIn(db, user);
};

/** Sets the password. `keptToken` is the one sign-in that outlives it. */
const setPassword = async (db, user, passwordHash, keptToken) => {
  await update({ db }, 'users', user.id, { password_hash: passwordHash });
  await endSessionsOf(db, user.id, keptToken);
  await forgetFailures(db, user.email);
};

export const acceptInvite = async (db, input) => {
  const invite = await findInvite(db, input.token);
  const email = invite.email ?? input.email;
  if (!email) throw invalidField('email', 'required');
  const passwordHash = await hashPassword(input.password);
  const accept = async (trx) => {
    // Of two requests with one link, only the first finds it here.
    const revoked = await revokeInvites(trx, invite.user_id);
    if (!revoked.includes(invite.token_hash)) throw new Problem('invalid_invite');
    if (!invite.user_id) await foundCompany(trx, email);
    const invited = await findUserByEmail(trx, email);
    const user = { ...invited, name: input.name ?? invited.name, password_hash: passwordHash };
    await update({ db: trx }, 'users', user.id, { name: user.name, ...userSearchColumns(user) });
    await setPassword(trx, user, passwordHash);
    return signedIn(trx, user);
  };
  return invite.company_id
    ? writeForCompany(db, invite.company_id, (tx) => accept(tx.db))
    : db.inTransaction(accept);
};

export const changePassword = async (context, input, token) => {
  const { db } = context;
  const user = await findVisible(context, 'users', context.user.id);
  if (!(await checkPassword(db, user.email, user.password_hash, input.current_password))) {
    throw invalidField('current_password', 'wrong_password');
  }
  const passwordHash = await hashPassword(input.password);
  await writeForCompany(db, context.company.id, async (tx) => {
    await revokeInvites(tx.db, user.id);
    await setPassword(tx.db, user, passwordHash, token);
  });
};
