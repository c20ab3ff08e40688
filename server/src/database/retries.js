import { hash } from 'node:crypto';
import { v7 as newId } from 'uuid';
import { Problem } from '../problem.js';
import { prepared } from './prepared.js';

// What a phone adds to a queued write may differ between tries.
const NOT_CONTENT = new Set(['id', 'change_id', 'queued_at', 'unit_price', 'rate']);

const fingerprintOf = (tx, action, input) => {
  const content = Object.entries(input)
    .filter(([name, value]) => value != null && !NOT_CONTENT.has(name))
    .sort(([one], [other]) => (one < other ? -1 : 1));
  return hash('sha256', JSON.stringify([tx.user.id, action, content]), 'base64url');
};

const claimId = prepared(({ db }, claim) =>
  db
    .insertInto('retry_ids')
    .values(claim)
    .onConflict((conflict) => conflict.doNothing())
    .returning('id'),
);

const isFirstTry = async (tx, id, fingerprint) => {
  const [claimed] = await claimId(tx, { id, fingerprint });
  if (claimed) return true;
  const first = await tx.db
    .selectFrom('retry_ids')
    .select('fingerprint')
    .where('id', '=', id)
    .executeTakeFirst();
  if (first.fingerprint !== fingerprint) throw new Problem('id_in_use');
  return false;
};

/**
 * Runs `write(id)` unless the input's `id` or `change_id` has come before with the same `action`
 * and content, and gives that id. A refused write rolls back, which frees its id again.
 */
export const once = async (tx, action, input, write) => {
  const givenId = input.id ?? input.change_id;
  const id = givenId ?? newId();
  if (!givenId || (await isFirstTry(tx, id, fingerprintOf(tx, action, input)))) await write(id);
  return id;
};
