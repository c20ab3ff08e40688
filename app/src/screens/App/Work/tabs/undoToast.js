import { t } from 'i18next';
import { showToast } from '../../../../helpers/toasts';

/** Confirms a line action that succeeded, with a way to take it back. Gives the action's result. */
export const offerUndo = async (action, text, kind = 'info') => {
  const result = await action;
  if (result.data) {
    showToast(text, {
      kind,
      action: { label: t('work.lines.undo'), onPress: result.data.undo },
    });
  }
  return result;
};
