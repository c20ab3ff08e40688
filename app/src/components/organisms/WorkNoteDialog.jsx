import { useTranslation } from 'react-i18next';
import { orderChangeSchema } from '../../../../domain/schemas/orders.js';
import FormText from '../molecules/form/FormText';
import FormDialog from './FormDialog';

const WorkNoteDialog = ({ note, onSave, onClose }) => {
  const { t } = useTranslation();

  const save = async (value) => {
    await onSave(value.work_note);
    onClose();
  };
  return (
    <FormDialog
      title={t('work.note.title')}
      schema={orderChangeSchema}
      initialValues={{ work_note: note }}
      onSubmit={save}
      onClose={onClose}
    >
      <FormText
        name="work_note"
        label={t('work.note.label')}
        hint={t('work.note.hint')}
        multiline
        autoFocus
      />
    </FormDialog>
  );
};

export default WorkNoteDialog;
