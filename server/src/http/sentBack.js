import { isDeepStrictEqual } from 'node:util';
import { fieldProblem } from '../../../domain/problems.js';

// A caller who edits one of these expects an effect, so another value is never passed over.
const NEVER_IGNORED = new Set('status qty cancelled customer_id item_id service_id'.split(' '));

// What only some replies add to a record.
const REPLY_EXTRAS = new Set(['invite_url', 'open_orders']);

/**
 * A record may be sent back as it was read, with fields that the change does not take. Gives the
 * problem with one such field of the `body`, if it has one. A body with the record's `id` is a copy,
 * whose totals and histories may have aged since.
 */
export const sentBackProblem = (record, body, name) => {
  if (REPLY_EXTRAS.has(name)) return null;
  if (!Object.hasOwn(record, name)) return fieldProblem('unknown_field');
  const value = typeof body[name] === 'number' ? String(body[name]) : body[name];
  const isSame = [value, body[name]].some((sent) => isDeepStrictEqual(sent, record[name]));
  const hasAged = body.id === record.id && !NEVER_IGNORED.has(name);
  return isSame || hasAged ? null : fieldProblem('read_only');
};
