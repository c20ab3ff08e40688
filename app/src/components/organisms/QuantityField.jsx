import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { LINE_FIELDS } from '../../../../domain/lines.js';
import { lineChangeSchemas } from '../../../../domain/schemas/orders.js';
import { lineAmount } from '../../../../domain/totals.js';
import { useFormat } from '../../context/formatContext';
import { readFormValues } from '../../helpers/formValues';
import { unitPrice, withUnit } from '../../helpers/lineText';
import FormText from '../molecules/form/FormText';

/** A line's quantity or distance, with what it comes to as it is typed. */
const QuantityField = ({ kind, unit, price }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, submitForm } = useFormikContext();
  const name = LINE_FIELDS[kind].quantity;
  const quantity = readFormValues(lineChangeSchemas[kind], values).value?.[name];
  return (
    <FormText
      name={name}
      label={t(kind === 'travel' ? 'work.travel.distance' : 'work.lines.quantity')}
      suffix={unit}
      hint={
        quantity
          ? `${withUnit(quantity, unit, format)} × ${format.rate(price)} = ${format.money(lineAmount(quantity, price))}`
          : unitPrice(price, unit, format)
      }
      onSubmitEditing={() => submitForm()}
      autoFocus
      selectTextOnFocus
    />
  );
};

export default QuantityField;
