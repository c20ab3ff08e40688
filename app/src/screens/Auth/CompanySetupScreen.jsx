import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { companySchema } from '../../../../domain/schemas/company.js';
import Button from '../../components/atoms/Button';
import Text from '../../components/atoms/Text';
import Form from '../../components/molecules/form/Form';
import FormSubmit from '../../components/molecules/form/FormSubmit';
import FormText from '../../components/molecules/form/FormText';
import CurrencyField from '../../components/organisms/CurrencyField';
import { zoneName } from '../../helpers/zoneName';
import useSession from '../../hooks/useSession';
import { useSaveCompany } from '../../hooks/useSettings';
import AuthFrame from './AuthFrame';

const CompanySetupScreen = () => {
  const { t, i18n } = useTranslation();
  const { signOut } = useSession();
  const save = useSaveCompany();
  const start = {
    name: '',
    currency: getLocales()[0].currencyCode ?? 'EUR',
    vat_rate: '',
    km_rate: '',
  };
  const fromDevice = { time_zone: getCalendars()[0].timeZone ?? 'UTC', language: i18n.language };

  return (
    <AuthFrame title={t('auth.setup.title')} text={t('auth.setup.text')}>
      <Form
        schema={companySchema}
        initialValues={start}
        onSubmit={(company) => save({ ...company, ...fromDevice })}
        guard={false}
      >
        <FormText name="name" label={t('auth.setup.name')} autoCapitalize="words" />
        <CurrencyField />
        <FormText name="vat_rate" label={t('auth.setup.vatRate')} />
        <FormText name="km_rate" label={t('auth.setup.kmRate')} hint={t('auth.setup.kmRateHint')} />
        <Text variant="small" color="muted">
          {t('auth.setup.timeZone', { zone: zoneName(fromDevice.time_zone) })}
        </Text>
        <FormSubmit label={t('auth.setup.submit')} />
      </Form>
      <Button kind="text" label={t('common.signOut')} onPress={() => signOut()} />
    </AuthFrame>
  );
};

export default CompanySetupScreen;
