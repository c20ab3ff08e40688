import { fieldProblem } from '../../../domain/problems.js';
import { isManager } from '../../../domain/roles.js';
import { preparedByKey } from '../database/prepared.js';
import { Problem } from '../problem.js';

// The one place that decides which rows a user can see. Every read starts from `visible`.

/** The rows of a table that one of the user's orders names in its `column`. */
const onAssignedOrder =
  (table, column) =>
  (query, { db, user }) =>
    query.where(({ exists }) =>
      exists(
        db
          .selectFrom('orders')
          .select('assignee_id')
          .whereRef(`orders.${column}`, '=', `${table}.id`)
          .where('assignee_id', '=', user.id),
      ),
    );

const everyRow = (query) => query;

/** How each table is narrowed for technicians and providers. They see nothing of any other. */
const FIELD_WORKER_VIEWS = {
  orders: (query, { user }) => query.where('orders.assignee_id', '=', user.id),
  customers: onAssignedOrder('customers', 'customer_id'),
  devices: onAssignedOrder('devices', 'device_id'),
  users: (query, { user }) => query.where('users.id', '=', user.id),
  time_entries: (query, { user }) => query.where('time_entries.user_id', '=', user.id),
  services: everyRow,
  stock_items: everyRow,
  stock_movements: everyRow,
};

export const companyRows = (context, table) =>
  context.db.selectFrom(table).where(`${table}.company_id`, '=', context.company.id);

/** A context without a user is the operator's, at the command line. */
export const visible = (context, table) => {
  const query = companyRows(context, table);
  if (!context.user || isManager(context.user)) return query;
  if (!FIELD_WORKER_VIEWS[table]) throw new Problem('forbidden');
  return FIELD_WORKER_VIEWS[table](query, context);
};

const selectVisibleRow = preparedByKey((context, table, { id }) =>
  visible(context, table).selectAll(table).where(`${table}.id`, '=', id),
);

/** A whole row, if the user can see it. */
export const visibleRow = async (context, table, id) =>
  (await selectVisibleRow(context, table, { id }))[0];

/** A whole row, or 404. `field` names the input that held the id. */
export const findVisible = async (context, table, id, field) => {
  const row = await visibleRow(context, table, id);
  if (row) return row;
  throw new Problem('not_found', undefined, field && { [field]: fieldProblem('unknown_record') });
};

export const assertActive = (record) => {
  if (!record.active) throw new Problem('record_inactive', { name: record.name ?? record.make });
  return record;
};
