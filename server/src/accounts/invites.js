import { daysFromNow } from '../clock.js';
import { foundCompany } from '../company/company.js';
import { writeForCompany } from '../database/writes.js';
import { Problem } from '../problem.js';
import { findUserByEmail, insertUser } from '../users/users.js';
import { hashToken, newToken } from './secrets.js';

const VALID_DAYS = 7;

/** A link for a user. The founding link, which makes the first company, belongs to none. */
export const issueInvite = async (db, user) => {
  const token = newToken();
  const expiresAt = daysFromNow(VALID_DAYS);
  await db
    .insertInto('invites')
    .values({ token_hash: hashToken(token), user_id: user?.id, expires_at: expiresAt })
    .execute();
  return { token, email: user?.email };
};

/** Ends all of a user's links, or all founding links, and gives their hashes. */
export const revokeInvites = async (db, userId) => {
  const revoked = await db
    .deleteFrom('invites')
    .where('user_id', userId ? '=' : 'is', userId)
    .returning('token_hash')
    .execute();
  return revoked.map((invite) => invite.token_hash);
};

export const purgeInvites = (db) =>
  db.deleteFrom('invites').where('expires_at', '<=', daysFromNow(0)).execute();

export const reissueInvite = async (db, user) => {
  await revokeInvites(db, user.id);
  return issueInvite(db, user);
};

export const inviteUrl = (publicUrl, { token, email }) =>
  `${publicUrl.replace(/\/+$/, '')}/app/invite?${new URLSearchParams(email ? { token, email } : { token })}`;

const anyCompany = (db) => db.selectFrom('companies').select('id').limit(1).executeTakeFirst();

export const foundingInvite = async (db) => ((await anyCompany(db)) ? null : issueInvite(db, null));

/** The live invite behind a token, with its user's `email`, `name`, `company_id` and `company_name`. */
export const findInvite = async (db, token) => {
  const invite = await db
    .selectFrom('invites')
    .leftJoin('users', 'users.id', 'invites.user_id')
    .leftJoin('companies', 'companies.id', 'users.company_id')
    .select(['token_hash', 'user_id', 'company_id', 'email', 'users.name', 'active'])
    .select('companies.name as company_name')
    .where('token_hash', '=', hashToken(token))
    .where('expires_at', '>', daysFromNow(0))
    .executeTakeFirst();
  if (!invite || (!invite.user_id && (await anyCompany(db)))) throw new Problem('invalid_invite');
  if (invite.active === false) throw new Problem('deactivated');
  return invite;
};

/** The operator's invite: a new password for a known e-mail, else a new manager. */
export const inviteByEmail = async (db, { email, companyId }) => {
  const known = await findUserByEmail(db, email);
  if (known && companyId && known.company_id !== companyId) throw new Problem('email_in_use');
  if (known && !known.active) throw new Problem('record_inactive', { name: email });
  if (known) return reissueInvite(db, known);
  const id = companyId
    ? await writeForCompany(db, companyId, (tx) => insertUser(tx, { email, role: 'manager' }))
    : await db.inTransaction((trx) => foundCompany(trx, email));
  return issueInvite(db, { id, email });
};
