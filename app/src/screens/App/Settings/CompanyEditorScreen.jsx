import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { companySchema } from '../../../../../domain/schemas/company.js';
import FieldRow from '../../../components/molecules/FieldRow';
import Form from '../../../components/molecules/form/Form';
import FormChoice from '../../../components/molecules/form/FormChoice';
import FormSubmit from '../../../components/molecules/form/FormSubmit';
import FormText from '../../../components/molecules/form/FormText';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import ValueRow from '../../../components/molecules/ValueRow';
import CurrencyField from '../../../components/organisms/CurrencyField';
import { LANGUAGE_OPTIONS } from '../../../data/languages';
import { blameField } from '../../../helpers/refusedField';
import { showToast } from '../../../helpers/toasts';
import useSaveCompany from '../../../hooks/useSaveCompany';
import useSession from '../../../hooks/useSession';
import TimeZoneField from './TimeZoneField';

const editable = (company) =>
  Object.fromEntries(Object.keys(companySchema.fields).map((name) => [name, company[name]]));

const CompanyEditorScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { company } = useSession();
  const saveCompany = useSaveCompany();
  const [start] = useState(() => editable(company));

  const save = async (values) => {
    await saveCompany(values).catch(blameField('currency_fixed', 'currency'));
    showToast(t('common.saved'));
    navigation.goBack();
  };

  return (
    <Form schema={companySchema} initialValues={start} onSubmit={save}>
      <Screen title={t('settings.company.title')} footer={<FormSubmit />}>
        <Section icon="cash-multiple" title={t('settings.company.rates')}>
          <FieldRow>
            <FormText
              name="vat_rate"
              label={t('auth.setup.vatRate')}
              hint={t('settings.company.vatHint')}
            />
            <FormText
              name="km_rate"
              label={t('auth.setup.kmRate')}
              hint={t('settings.priceList.priceHint')}
            />
          </FieldRow>
          {company.has_orders ? (
            <ValueRow label={t('auth.setup.currency')} value={company.currency} />
          ) : (
            <CurrencyField />
          )}
        </Section>
        <Section icon="file-document-outline" title={t('settings.company.letterhead')}>
          <FormText name="name" label={t('auth.setup.name')} autoCapitalize="words" />
          <FormText name="address" label={t('common.customer.address')} multiline />
          <FieldRow>
            <FormText name="phone" label={t('common.customer.phone')} inputMode="tel" />
            <FormText
              name="vat_number"
              label={t('settings.company.vatNumber')}
              autoCapitalize="characters"
              autoCorrect={false}
            />
          </FieldRow>
          <FormChoice
            name="language"
            label={t('settings.company.language')}
            options={LANGUAGE_OPTIONS}
          />
        </Section>
        <Section icon="earth" title={t('settings.company.calendar')}>
          <TimeZoneField />
        </Section>
      </Screen>
    </Form>
  );
};

export default CompanyEditorScreen;
