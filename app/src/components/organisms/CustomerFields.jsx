import { useTranslation } from 'react-i18next';
import FormText from '../molecules/form/FormText';

export const BLANK_CUSTOMER = { name: '', phone: '', address: '', email: '' };

/** A customer's inputs, to stand inside a Form. */
const CustomerFields = () => {
  const { t } = useTranslation();
  return (
    <>
      <FormText name="name" label={t('common.customer.name')} autoCapitalize="words" />
      <FormText name="phone" label={t('common.customer.phone')} inputMode="tel" />
      <FormText name="address" label={t('common.customer.address')} multiline />
      <FormText name="email" label={t('common.customer.email')} hint={t('common.optional')} />
    </>
  );
};

export default CustomerFields;
