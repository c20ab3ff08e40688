import { useTranslation } from 'react-i18next';
import FormText from '../molecules/form/FormText';

/** A company's `currency`, to stand inside a Form. */
const CurrencyField = () => {
  const { t } = useTranslation();
  return (
    <FormText
      name="currency"
      label={t('auth.setup.currency')}
      hint={t('auth.setup.currencyHint')}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={3}
    />
  );
};

export default CurrencyField;
