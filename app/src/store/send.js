import { attempt, Problem } from '../utils/Problem';
import { connectionLost, serverAnswered } from './sync/connectionSlice';
import { endSession } from './session/storedSession';

export const endsSession = (problem) => problem.status === 401 || problem.code === 'deactivated';

// A 500 is one request's trouble. The statuses above it say that nothing will get through.
const isOutage = (problem) => problem.code === 'unreachable' || problem.status > 500;

const notSignedIn = () => new Problem('not_signed_in', { status: 401 });

/** Sends a request as the signed-in user, and learns from it whether the server can be reached. */
export const send =
  (request) =>
  async (dispatch, getState, { http }) => {
    const { session } = getState();
    if (!session.token) throw notSignedIn();
    const { data, error } = await attempt(http(request, session));
    if (getState().session.token !== session.token) throw notSignedIn();
    dispatch(error && isOutage(error) ? connectionLost() : serverAnswered());
    if (!error) return data;
    if (endsSession(error)) await dispatch(endSession(error.toJSON()));
    throw error;
  };
