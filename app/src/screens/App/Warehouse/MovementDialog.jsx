import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toQuantity } from '../../../../../domain/decimal.js';
import { newMovementSchema } from '../../../../../domain/schemas/catalog.js';
import { lineQuantity, required } from '../../../../../domain/schemas/fields.js';
import ChoiceChips from '../../../components/molecules/ChoiceChips';
import FormText from '../../../components/molecules/form/FormText';
import ValueRow from '../../../components/molecules/ValueRow';
import FormDialog from '../../../components/organisms/FormDialog';
import { useFormat } from '../../../context/formatContext';
import { readFormValues } from '../../../helpers/formValues';
import { withUnit } from '../../../helpers/lineText';
import { blameField } from '../../../helpers/refusedField';
import { showToast } from '../../../helpers/toasts';
import { useNewMovement } from '../../../hooks/useWarehouse';

// A decimal keypad has no minus, so the quantity is positive and the direction is a choice.
const schema = newMovementSchema.shape({ delta: required(lineQuantity()) });

/** Books a `receipt` or an `adjustment`. */
const MovementDialog = ({ item, reason, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const book = useNewMovement(item.id);
  const [start] = useState({ reason, delta: '', note: '' });
  const [sign, setSign] = useState(reason === 'receipt' ? 1 : -1);
  const signed = (delta) => toQuantity(Big(delta).times(sign));
  const inUnits = (quantity) => withUnit(quantity, item.unit, format);

  const submit = async (movement) => {
    await book({ ...movement, delta: signed(movement.delta) }).catch(
      blameField('not_enough_stock', 'delta'),
    );
    showToast(t(`warehouse.movement.${reason}.done`));
    onClose();
  };

  const quantityAfter = (typed) => {
    const { value } = readFormValues(schema, typed);
    return value && inUnits(Big(item.qty).plus(signed(value.delta)));
  };

  return (
    <FormDialog
      title={t(`warehouse.movement.${reason}.title`, { name: item.name })}
      schema={schema}
      initialValues={start}
      submitLabel={t('warehouse.movement.book')}
      onSubmit={submit}
      onClose={onClose}
    >
      {({ values }) => (
        <>
          {reason === 'adjustment' && (
            <ChoiceChips
              hideLabel
              label={t('warehouse.movement.direction')}
              value={sign}
              onChange={setSign}
              options={[
                { value: -1, icon: 'minus', label: t('warehouse.movement.less') },
                { value: 1, icon: 'plus', label: t('warehouse.movement.more') },
              ]}
            />
          )}
          <FormText name="delta" label={t('warehouse.quantity')} suffix={item.unit} autoFocus />
          <FormText
            name="note"
            label={t(`warehouse.movement.${reason}.note`)}
            hint={t(`warehouse.movement.${reason}.noteHint`)}
          />
          <ValueRow label={t('warehouse.movement.before')} value={inUnits(item.qty)} />
          <ValueRow bold label={t('warehouse.movement.after')} value={quantityAfter(values)} />
        </>
      )}
    </FormDialog>
  );
};

export default MovementDialog;
