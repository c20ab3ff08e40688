import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { showError } from '../helpers/toasts';
import { send } from '../store/send';
import { dataChanged } from '../store/sync/connectionSlice';
import { syncSoon } from '../store/sync/syncNow';
import { newId } from '../utils/ids';
import { attempt, Problem } from '../utils/Problem';

/**
 * A write that needs a connection. `requestFor(input, id)` gets the same id at every try until one
 * is known to have arrived, so a lost reply doubles nothing. `submit` gives the answer or throws,
 * as a form wants it; `run` shows a failure itself, and gives `{ data }` or `{ error }`.
 */
const useAction = (requestFor) => {
  const dispatch = useDispatch();
  const retryId = useRef(null);
  const [running, setRunning] = useState(false);

  const submit = async (input) => {
    retryId.current ??= newId();
    setRunning(true);
    const result = await attempt(dispatch(send(requestFor(input, retryId.current))));
    // An earlier try did arrive, and the form has been edited since.
    const wasSavedBefore = result.error?.code === 'id_in_use';
    const error = wasSavedBefore ? new Problem('already_saved') : result.error;
    if (!error || wasSavedBefore) {
      retryId.current = null;
      dispatch(dataChanged());
      dispatch(syncSoon());
    }
    setRunning(false);
    if (error) throw error;
    return result.data;
  };

  const run = async (input) => {
    const result = await attempt(submit(input));
    if (result.error) showError(result.error);
    return result;
  };

  return { running, submit, run };
};

export default useAction;
