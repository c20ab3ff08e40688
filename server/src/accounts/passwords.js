import { hash, verify } from '@node-rs/argon2';
import { daysFromNow } from '../clock.js';
import { Problem } from '../problem.js';
import { newToken } from './secrets.js';

const ALLOWED_FAILURES = 10;
const LOCK_MINUTES = 15;

const lockStart = () => daysFromNow(-LOCK_MINUTES / (24 * 60));

export const hashPassword = (password) => hash(password);

let decoyHash;

/** An unknown e-mail takes as long as a wrong password, so timing tells nobody who has an account. */
const matches = async (passwordHash, password) =>
  verify(passwordHash ?? (await (decoyHash ??= hash(newToken()))), password);

const assertNotLocked = async (db, email) => {
  const lock = await db
    .selectFrom('sign_in_failures')
    .select('email')
    .where('email', '=', email)
    .where('failures', '>=', ALLOWED_FAILURES)
    .where('last_failed_at', '>', lockStart())
    .executeTakeFirst();
  if (lock) throw new Problem('too_many_attempts', { minutes: LOCK_MINUTES });
};

export const purgeFailures = (db) =>
  db.deleteFrom('sign_in_failures').where('last_failed_at', '<=', lockStart()).execute();

const countFailure = async (db, email) => {
  await purgeFailures(db);
  const failure = { last_failed_at: daysFromNow(0) };
  const { failures } = await db
    .insertInto('sign_in_failures')
    .values({ ...failure, email, failures: 1 })
    .onConflict((conflict) =>
      conflict
        .column('email')
        .doUpdateSet((eb) => ({ ...failure, failures: eb('sign_in_failures.failures', '+', 1) })),
    )
    .returning('failures')
    .executeTakeFirst();
  if (failures > ALLOWED_FAILURES)
    throw new Problem('too_many_attempts', { minutes: LOCK_MINUTES });
};

export const forgetFailures = (db, email) =>
  db.deleteFrom('sign_in_failures').where('email', '=', email).execute();

/** Whether the password is right. The count of failures is in the database, for all servers. */
export const checkPassword = async (db, email, passwordHash, password) => {
  await assertNotLocked(db, email);
  if (!(await matches(passwordHash, password))) {
    await countFailure(db, email);
    return false;
  }
  // Guesses sent all at once pass the first check together.
  await assertNotLocked(db, email);
  await forgetFailures(db, email);
  return true;
};
