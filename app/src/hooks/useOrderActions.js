import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { showError } from '../helpers/toasts';
import { finishSigned, signAndFinish } from '../store/outbox/queueFinish';
import { addLine, addOne, cancelLine, changeLine, stepLine } from '../store/outbox/queueLines';
import { holdOrder, resumeOrder, saveWorkNote, startOrder } from '../store/outbox/queueWork';
import { attempt } from '../utils/Problem';

const bindToOrder = (dispatch, orderId) => {
  const run = async (action) => {
    const { data, error } = await attempt(dispatch(action));
    if (error && !error.fields) showError(error);
    if (error) return { error };
    return { data: data?.undo ? { ...data, undo: () => run(data.undo) } : data };
  };
  const bind =
    (actionFor) =>
    (...details) =>
      run(actionFor(orderId, ...details));

  return {
    start: bind(startOrder),
    hold: bind(holdOrder),
    resume: bind(resumeOrder),
    saveWorkNote: bind(saveWorkNote),
    addLine: bind(addLine),
    addOne: bind(addOne),
    changeLine: bind(changeLine),
    stepLine: bind(stepLine),
    cancelLine: bind(cancelLine),
    signAndFinish: (signature) => attempt(dispatch(signAndFinish(orderId, signature))),
    finishSigned: () => attempt(dispatch(finishSigned(orderId))),
  };
};

/**
 * The work on an order, all of which goes through the outbox. Each action settles as `{ data }` or
 * `{ error }`, and shows any failure but a field's or one of finishing.
 */
const useOrderActions = (orderId) => {
  const dispatch = useDispatch();
  return useMemo(() => bindToOrder(dispatch, orderId), [dispatch, orderId]);
};

export default useOrderActions;
