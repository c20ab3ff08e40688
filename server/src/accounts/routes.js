import {
  acceptInviteSchema,
  changePasswordSchema,
  inviteTokenSchema,
  loginSchema,
} from '../../../domain/schemas/accounts.js';
import { findInvite } from './invites.js';
import { endSession } from './sessions.js';
import { acceptInvite, changePassword, signIn } from './signIn.js';

export default [
  {
    route: 'POST /auth/login',
    access: 'public',
    summary: 'Signs in, and gives the token, the user and the company',
    body: loginSchema,
    handle: ({ db }, { body }) => signIn(db, body),
  },
  {
    route: 'POST /auth/invite',
    access: 'public',
    summary: 'Tells whom an invite link is for, without using it',
    body: inviteTokenSchema,
    handle: async ({ db }, { body }) => {
      const { email, name, company_name } = await findInvite(db, body.token);
      return { email, name: name === email ? null : name, company_name: company_name || null };
    },
  },
  {
    route: 'POST /auth/accept-invite',
    access: 'public',
    summary: 'Uses an invite link to set a password, and signs in',
    body: acceptInviteSchema,
    handle: ({ db }, { body }) => acceptInvite(db, body),
  },
  {
    route: 'POST /auth/logout',
    access: 'signed_in',
    summary: 'Ends this sign-in',
    handle: async ({ db }, input, { request }) => {
      await endSession(db, request.token);
      return {};
    },
  },
  {
    route: 'POST /auth/password',
    access: 'signed_in',
    summary: 'Changes one’s own password, and ends one’s other sign-ins',
    body: changePasswordSchema,
    handle: async (context, { body }, { request }) => {
      await changePassword(context, body, request.token);
      return {};
    },
  },
];
