import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/formatContext';
import FormText from '../molecules/form/FormText';

/** The `price` of a stock item or a service, to stand inside a Form. */
const PriceField = () => {
  const { t } = useTranslation();
  const { currency } = useFormat();
  return (
    <FormText
      name="price"
      label={t('warehouse.price')}
      hint={t('settings.priceList.priceHint')}
      suffix={currency}
    />
  );
};

export default PriceField;
