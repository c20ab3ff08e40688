import { useTranslation } from 'react-i18next';
import { reasonSchema } from '../../../../domain/schemas/orders.js';
import Text from '../atoms/Text';
import FormChoice from '../molecules/form/FormChoice';
import FormText from '../molecules/form/FormText';
import FormDialog from './FormDialog';

const BLANK = { reason: '' };

/** Asks why. `suggestions` are usual reasons, each one tap away. Closes once `onConfirm` succeeds. */
const ReasonDialog = ({ title, text, confirmLabel, suggestions, danger, onConfirm, onClose }) => {
  const { t } = useTranslation();
  const confirm = async ({ reason }) => {
    await onConfirm(reason);
    onClose();
  };
  return (
    <FormDialog
      title={title}
      schema={reasonSchema}
      initialValues={BLANK}
      submitLabel={confirmLabel}
      cancelLabel={t('common.back')}
      danger={danger}
      onSubmit={confirm}
      onClose={onClose}
    >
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
    </FormDialog>
  );
};

export default ReasonDialog;
