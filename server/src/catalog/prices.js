import Big from 'big.js';
import { daysFromNow } from '../clock.js';
import { toColumn } from '../database/columns.js';
import { insert } from '../database/writes.js';

const OLD_PRICE_HONOURED_DAYS = 30;

/** The subject is a stock item, a service or, for the km rate, the company. */
export const rememberPrice = async (tx, subjectId, oldPrice, newPrice = oldPrice) => {
  if (Big(oldPrice).eq(newPrice)) return;
  await insert(tx, 'past_prices', {
    subject_id: subjectId,
    unit_price: oldPrice,
    replaced_at: tx.now,
  });
};

/** Whether a price that a phone showed really was the subject's, not long ago. */
export const wasRecentPrice = async (tx, subjectId, price) =>
  Boolean(
    await tx.db
      .selectFrom('past_prices')
      .select('id')
      .where('subject_id', '=', subjectId)
      .where('unit_price', '=', toColumn('unit_price', price))
      .where('replaced_at', '>=', daysFromNow(-OLD_PRICE_HONOURED_DAYS))
      .executeTakeFirst(),
  );
