import { sql } from 'kysely';
import { visible } from '../access/visibility.js';
import { sumOf } from '../database/aggregates.js';

/** `{ id, days, minutes }` for each person with time entries in the period. */
export const minutesWorked = (context, { from, to }) =>
  visible(context, 'time_entries')
    .select(['user_id as id', sql`count(distinct date)`.as('days'), sumOf('minutes').as('minutes')])
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('cancelled', '=', 0)
    .groupBy('user_id')
    .execute();
