import { isManager, isProvider } from '../../../domain/roles.js';
import { rowLimit } from '../database/lists.js';
import { visible } from './visibility.js';

const holdsOrderWithParts = async (context) =>
  Boolean(
    await visible(context, 'orders')
      .select('id')
      .where('closed_at', 'is', null)
      .where('parts_allowed', '=', 1)
      .limit(rowLimit(1))
      .executeTakeFirst(),
  );

/** Who may call a route, by its `access`. A route that names none of these is closed to all. */
export const ACCESS_LEVELS = {
  signed_in: () => true,
  manager: ({ user }) => isManager(user),
  staff: ({ user }) => !isProvider(user),
  stock: (context) => !isProvider(context.user) || holdsOrderWithParts(context),
};
