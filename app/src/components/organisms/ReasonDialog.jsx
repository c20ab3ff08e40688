import { useTranslation } from 'react-i18next';
import { reasonSchema } from '../../../../domain/schemas/orders.js';
import Text from '../atoms/Text';
import Dialog from '../molecules/Dialog';
import DialogActions from '../molecules/DialogActions';
import Form from '../molecules/form/Form';
import FormChoice from '../molecules/form/FormChoice';
import FormSubmit from '../molecules/form/FormSubmit';
import FormText from '../molecules/form/FormText';

const BLANK = { reason: '' };

/** Asks why. `suggestions` are usual reasons, each one tap away. Closes once `onConfirm` succeeds. */
const ReasonDialog = ({ title, text, confirmLabel, suggestions, danger, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const confirm = async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  };
  return (
    <Dialog title={title} dismissable={false} onClose={onClose}>
      <Form schema={reasonSchema} initialValues={BLANK} onSubmit={confirm} guard={false}>
        {Boolean(text) && <Text>{text}</Text>}
        {suggestions && (
          <FormChoice
            name="reason"
            label={t('common.usualReasons')}
            hideLabel
            error={undefined}
            options={suggestions.map((reason) => ({ value: reason, label: reason }))}
          />
        )}
        <FormText name="reason" label={t('common.reason')} multiline />
        <DialogActions cancelLabel={t('common.back')} onCancel={onClose}>
          <FormSubmit quiet kind={danger ? 'danger' : 'primary'} label={confirmLabel} />
        </DialogActions>
      </Form>
    </Dialog>
  );
};

export default ReasonDialog;
