import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { orderChangeSchema } from '../../../../domain/schemas/orders.js';
import ConfirmDialog from '../molecules/ConfirmDialog';
import Dialog from '../molecules/Dialog';
import DialogActions from '../molecules/DialogActions';
import Form from '../molecules/form/Form';
import FormSubmit from '../molecules/form/FormSubmit';
import FormText from '../molecules/form/FormText';

/** Writes what was done. Closing it with unsaved text asks first. */
const WorkNoteDialog = ({ note, onSave, onClose }) => {
  const { t } = useTranslation();
  const [hasChanges, setHasChanges] = useState(false);
  const [isAsking, setAsking] = useState(false);
  const leave = () => (hasChanges ? setAsking(true) : onClose());
  const save = async (value) => {
    await onSave(value.work_note);
    onClose();
  };
  return (
    <>
      <Dialog title={t('work.note.title')} dismissable={false} onClose={leave}>
        <Form
          schema={orderChangeSchema}
          initialValues={{ work_note: note }}
          onSubmit={save}
          guard={false}
        >
          <FormText
            name="work_note"
            label={t('work.note.label')}
            hint={t('work.note.hint')}
            onChange={() => setHasChanges(true)}
            multiline
            autoFocus
          />
          <DialogActions onCancel={leave}>
            <FormSubmit quiet />
          </DialogActions>
        </Form>
      </Dialog>
      {isAsking && (
        <ConfirmDialog
          danger
          title={t('common.discard.title')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.keep')}
          onConfirm={onClose}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default WorkNoteDialog;
