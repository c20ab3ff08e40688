import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { companySchema } from '../../../../../domain/schemas/company.js';
import Button from '../../../components/atoms/Button';
import FieldRow from '../../../components/molecules/FieldRow';
import Form from '../../../components/molecules/form/Form';
import FormChoice from '../../../components/molecules/form/FormChoice';
import { useFormField } from '../../../components/molecules/form/formContext';
import FormSubmit from '../../../components/molecules/form/FormSubmit';
import FormText from '../../../components/molecules/form/FormText';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import ValueRow from '../../../components/molecules/ValueRow';
import { LANGUAGE_OPTIONS } from '../../../data/languages';
import { blameField } from '../../../helpers/refusedField';
import { showToast } from '../../../helpers/toasts';
import useCompanySetup from '../../../hooks/useCompanySetup';
import useSession from '../../../hooks/useSession';

const editable = (company) =>
  Object.fromEntries(Object.keys(companySchema.fields).map((name) => [name, company[name]]));

const TimeZoneField = () => {
  const { t } = useTranslation();
  const { value, onChange } = useFormField('time_zone');
  const [{ timeZone: zone }] = getCalendars();
  return (
    <>
      <FormText
        name="time_zone"
        label={t('settings.company.timeZone')}
        hint={t('settings.company.timeZoneHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {Boolean(zone) && zone !== value && (
        <Button
          kind="outlined"
          label={t('settings.company.useDeviceZone', { zone })}
          onPress={() => onChange(zone)}
        />
      )}
    </>
  );
};

const CompanyEditorScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { company } = useSession();
  const saveCompany = useCompanySetup();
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
            <FormText
              name="currency"
              label={t('auth.setup.currency')}
              hint={t('auth.setup.currencyHint')}
              autoCapitalize="characters"
              autoCorrect={false}
              maxLength={3}
            />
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
