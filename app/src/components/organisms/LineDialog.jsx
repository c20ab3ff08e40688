import { useTranslation } from 'react-i18next';
import { LINE_FIELDS } from '../../../../domain/lines.js';
import { lineChangeSchemas } from '../../../../domain/schemas/orders.js';
import { lineName, lineUnit } from '../../helpers/lineText';
import Button from '../atoms/Button';
import Dialog from '../molecules/Dialog';
import DialogActions from '../molecules/DialogActions';
import Form from '../molecules/form/Form';
import FormSubmit from '../molecules/form/FormSubmit';
import QuantityField from './QuantityField';

/** Takes a line's quantity. Given `onCancelLine`, it can cancel the line instead. */
const LineDialog = ({ kind, line, saveLabel, onSave, onCancelLine, onClose }) => {
  const { t } = useTranslation();
  const { quantity, price } = LINE_FIELDS[kind];
  const save = async (value) => {
    await onSave(value[quantity]);
    onClose();
  };
  return (
    <Dialog title={lineName(kind, line, t)} dismissable={false} onClose={onClose}>
      <Form
        schema={lineChangeSchemas[kind]}
        initialValues={{ [quantity]: line[quantity] }}
        onSubmit={save}
        guard={false}
      >
        <QuantityField kind={kind} unit={lineUnit(kind, line)} price={line[price]} />
        {onCancelLine && (
          <Button
            kind="outlined"
            icon="close"
            label={t('work.lines.cancel')}
            onPress={onCancelLine}
          />
        )}
        <DialogActions cancelLabel={t('common.back')} onCancel={onClose}>
          <FormSubmit quiet label={saveLabel} />
        </DialogActions>
      </Form>
    </Dialog>
  );
};

export default LineDialog;
