import { daysFromNow } from '../clock.js';
import { prepared } from '../database/prepared.js';
import { Problem } from '../problem.js';
import { hashToken, newToken } from './secrets.js';

const UNUSED_DAYS = 90;
// Noting every use would turn each read into a synced write.
const USE_NOTED_EVERY_DAYS = 1 / 24;

export const startSession = async (db, userId) => {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, last_used_at: daysFromNow(0) })
    .execute();
  return token;
};

const noteUse = (db, tokenHash) =>
  db
    .updateTable('sessions')
    .set({ last_used_at: daysFromNow(0) })
    .where('token_hash', '=', tokenHash)
    .execute()
    // A full disk must not stop people from reading. The next request tries again.
    .catch(() => {});

const selectSession = prepared(({ db }, { tokenHash, usedAfter }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .innerJoin('companies', 'companies.id', 'users.company_id')
    .selectAll('companies')
    .select(['user_id', 'role', 'active', 'last_used_at'])
    .where('token_hash', '=', tokenHash)
    .where('last_used_at', '>', usedAfter),
);

/** The `user` and `company` behind a token. */
export const findSession = async (db, token = '') => {
  const tokenHash = hashToken(token);
  const [session] = await selectSession(
    { db },
    { tokenHash, usedAfter: daysFromNow(-UNUSED_DAYS) },
  );
  if (!session) throw new Problem('not_signed_in');
  const { user_id, role, active, last_used_at, ...company } = session;
  if (!active) throw new Problem('deactivated');
  if (last_used_at < daysFromNow(-USE_NOTED_EVERY_DAYS)) await noteUse(db, tokenHash);
  return { company, user: { id: user_id, role } };
};

export const purgeSessions = (db) =>
  db.deleteFrom('sessions').where('last_used_at', '<=', daysFromNow(-UNUSED_DAYS)).execute();

export const endSession = (db, token) =>
  db.deleteFrom('sessions').where('token_hash', '=', hashToken(token)).execute();

export const endSessionsOf = (db, userId, keptToken = '') =>
  db
    .deleteFrom('sessions')
    .where('user_id', '=', userId)
    .where('token_hash', '!=', hashToken(keptToken))
    .execute();
