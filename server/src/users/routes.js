import { newUserSchema, userChangeSchema } from '../../../domain/schemas/accounts.js';
import { directoryQuery } from '../../../domain/schemas/lists.js';
import { assertActive } from '../access/visibility.js';
import { inviteUrl, issueInvite, reissueInvite, revokeInvites } from '../accounts/invites.js';
import { once } from '../database/retries.js';
import { openOrdersWhere } from '../orders/orderList.js';
import { changeUser, getUser, insertUser, listUsers } from './users.js';

export default [
  {
    route: 'GET /me',
    access: 'signed_in',
    summary: 'The caller',
    read: (context) => getUser(context, context.user.id),
  },
  {
    route: 'GET /users',
    access: 'manager',
    summary: 'The company’s people, by name',
    query: directoryQuery,
    read: (context, { query }) => listUsers(context, query),
  },
  {
    route: 'POST /users',
    access: 'manager',
    summary: 'Adds a person, and gives their invite link',
    body: newUserSchema,
    status: 201,
    write: async (tx, { body }, { publicUrl }) => {
      const userId = await once(tx, 'user', body, (id) => insertUser(tx, { ...body, id }));
      const user = await getUser(tx, userId);
      return { ...user, invite_url: inviteUrl(publicUrl(), await issueInvite(tx.db, user)) };
    },
  },
  {
    route: 'GET /users/:id',
    access: 'manager',
    summary: 'One person',
    read: (context, { id }) => getUser(context, id),
  },
  {
    route: 'PATCH /users/:id',
    access: 'manager',
    summary: 'Changes, deactivates or reactivates a person, and lists their open orders',
    body: userChangeSchema,
    record: (tx, { id }) => getUser(tx, id),
    write: async (tx, { id, body }) => {
      const before = await getUser(tx, id);
      const user = await changeUser(tx, id, body);
      // The links went to the old address, which may be a stranger's.
      if (user.email !== before.email) await revokeInvites(tx.db, id);
      return { ...user, open_orders: await openOrdersWhere(tx, 'assignee_id', id) };
    },
  },
  {
    route: 'POST /users/:id/invite',
    access: 'manager',
    summary: 'A new link for setting a password, which ends the earlier links',
    write: async (tx, { id }, { publicUrl }) => {
      const user = assertActive(await getUser(tx, id));
      return { ...user, invite_url: inviteUrl(publicUrl(), await reissueInvite(tx.db, user)) };
    },
  },
];
