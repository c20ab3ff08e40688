import { useTranslation } from 'react-i18next';
import { companySchema } from '../../../../../domain/schemas/company.js';
import FieldRow from '../../../components/molecules/FieldRow';
import FormChoice from '../../../components/molecules/form/FormChoice';
import FormText from '../../../components/molecules/form/FormText';
import Section from '../../../components/molecules/Section';
import ValueRow from '../../../components/molecules/ValueRow';
import CurrencyField from '../../../components/organisms/CurrencyField';
import RecordEditor from '../../../components/organisms/RecordEditor';
import { LANGUAGE_OPTIONS } from '../../../data/languages';
import { pickFields } from '../../../helpers/formValues';
import { blameField } from '../../../helpers/refusedField';
import useSession from '../../../hooks/useSession';
import { useSaveCompany } from '../../../hooks/useSettings';
import TimeZoneField from './TimeZoneField';

const CompanyEditorScreen = () => {
  const { t } = useTranslation();
  const { company } = useSession();
  const saveCompany = useSaveCompany();
  const fields = pickFields(companySchema.fields, company);
  const save = (changes) =>
    saveCompany({ ...fields, ...changes }).catch(blameField('currency_fixed', 'currency'));

  return (
    <RecordEditor
      title={t('settings.company.title')}
      record={{ data: company, save }}
      schema={companySchema}
      blank={fields}
    >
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
    </RecordEditor>
  );
};

export default CompanyEditorScreen;
