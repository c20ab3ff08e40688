import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LINE_FIELDS } from '../../../../domain/lines.js';
import { lineChangeSchemas } from '../../../../domain/schemas/orders.js';
import { lineName, lineUnit } from '../../helpers/lineText';
import Button from '../atoms/Button';
import ConfirmDialog from '../molecules/ConfirmDialog';
import FormDialog from './FormDialog';
import QuantityField from './QuantityField';

/**
 * Takes a line's quantity. Given `onCancelLine`, it can cancel the line instead. Where
 * `doubtAbout(quantity)` gives a ConfirmDialog's words, it asks first, and Back returns to the figure.
 */
const LineDialog = ({ kind, line, saveLabel, doubtAbout, onSave, onCancelLine, onClose }) => {
  const { t } = useTranslation();
  const [doubted, setDoubted] = useState(null);
  const { quantity, price } = LINE_FIELDS[kind];
  const save = async (typed) => {
    await onSave(typed);
    onClose();
  };
  const submit = ({ [quantity]: typed }) => (doubtAbout?.(typed) ? setDoubted(typed) : save(typed));
  return (
    <>
      <FormDialog
        title={lineName(kind, line, t)}
        schema={lineChangeSchemas[kind]}
        initialValues={{ [quantity]: line[quantity] }}
        submitLabel={saveLabel}
        cancelLabel={t('common.back')}
        guard={false}
        onSubmit={submit}
        onClose={onClose}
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
      </FormDialog>
      {doubted && (
        <ConfirmDialog
          {...doubtAbout(doubted)}
          cancelLabel={t('common.back')}
          onConfirm={() => save(doubted)}
          onClose={() => setDoubted(null)}
        />
      )}
    </>
  );
};

export default LineDialog;
