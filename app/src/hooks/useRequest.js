import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { send } from '../store/send';
import { sendSignedOut } from '../store/session/signIn';
import { attempt } from '../utils/Problem';

/**
 * Gives `send(request)` for one-off reads, which settles as `{ data }` or `{ error }`. With
 * `{ server }` as a second argument, the request goes to that server without a sign-in.
 */
const useRequest = () => {
  const dispatch = useDispatch();
  return useCallback(
    (request, target) =>
      attempt(dispatch(target ? sendSignedOut(request, target.server) : send(request))),
    [dispatch],
  );
};

export default useRequest;
