import { t } from 'i18next';
import { startTransition } from 'react';
import { showToast } from '../../../../helpers/toasts';

/** Confirms a line action that succeeded, with a way to take it back. Gives the action's result. */
export const offerUndo = async (action, text, kind = 'info') => {
  const result = await action;
  if (result.data) {
    const undo = { label: t('work.lines.undo'), onPress: result.data.undo };
    // The line and the total are drawn first.
    startTransition(() => showToast(text, { kind, action: undo }));
  }
  return result;
};
