import { sql } from 'kysely';
import { visible } from '../access/visibility.js';
import { COUNT, countWhere } from '../database/aggregates.js';
import { OPEN, URGENT } from './orderList.js';

/** Each active person's open orders, the urgent ones among them, and those due on a date. */
export const workload = async (context, date = context.today) => {
  const loads = await visible(context, 'orders')
    .select([
      'assignee_id',
      COUNT.as('open'),
      countWhere(URGENT).as('urgent'),
      countWhere(sql`due_date = ${date}`).as('due_on_date'),
    ])
    .where(OPEN)
    .groupBy('assignee_id')
    .execute();
  const loadByPerson = new Map(loads.map(({ assignee_id, ...load }) => [assignee_id, load]));
  const people = await visible(context, 'users')
    .select(['id', 'name', 'role'])
    .where('active', '=', 1)
    .orderBy('sort_name')
    .execute();
  const idle = { open: 0, urgent: 0, due_on_date: 0 };
  return people.map((person) => ({ ...person, ...(loadByPerson.get(person.id) ?? idle) }));
};
