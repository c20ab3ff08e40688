import AuthService from '../../services/api/auth/AuthService';
import { attempt } from '../../utils/Problem';
import { serverOrigin } from '../../utils/serverAddress';
import { syncNow } from '../sync/syncNow';
import { beginSession, endSession } from './storedSession';

/** For the calls that come before a session, to a server whose address was just typed. */
export const sendSignedOut =
  (request, address) =>
  async (_, getState, { http }) =>
    http(request, { server: serverOrigin(address ?? getState().session.server) });

const enterWith =
  (requestFor) =>
  ({ server: address, ...credentials }) =>
  async (dispatch, getState) => {
    const server = serverOrigin(address ?? getState().session.server);
    const { token, user, company } = await dispatch(sendSignedOut(requestFor(credentials), server));
    await dispatch(beginSession({ server, token, user, company }));
    dispatch(syncNow());
    return user;
  };

export const signIn = enterWith(AuthService.login);

export const acceptInvite = enterWith(AuthService.acceptInvite);

/** Does not wait for the server, so it also works offline. */
export const signOut =
  () =>
  async (dispatch, getState, { http }) => {
    const { session } = getState();
    await dispatch(endSession());
    attempt(http(AuthService.logout(), session));
  };
