import { useState } from 'react';
import { showError } from '../../helpers/toasts';
import Button from '../atoms/Button';
import Text from '../atoms/Text';
import Dialog from './Dialog';
import DialogActions from './DialogActions';

/** Closes once `onConfirm` has succeeded, and otherwise shows its error and stays. */
const ConfirmDialog = ({ title, text, confirmLabel, cancelLabel, danger, onConfirm, onClose }) => {
  const [isBusy, setBusy] = useState(false);
  const confirm = async () => {
    setBusy(true);
    try {
      await onConfirm();
      onClose();
    } catch (error) {
      showError(error);
      setBusy(false);
    }
  };
  return (
    <Dialog title={title} onClose={onClose}>
      {Boolean(text) && <Text>{text}</Text>}
      <DialogActions cancelLabel={cancelLabel} onCancel={onClose}>
        <Button
          kind={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          loading={isBusy}
          onPress={confirm}
        />
      </DialogActions>
    </Dialog>
  );
};

export default ConfirmDialog;
