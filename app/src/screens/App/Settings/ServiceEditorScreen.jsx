import { useTranslation } from 'react-i18next';
import { newServiceSchema } from '../../../../../domain/schemas/catalog.js';
import FormText from '../../../components/molecules/form/FormText';
import Section from '../../../components/molecules/Section';
import ActivationButton from '../../../components/organisms/ActivationButton';
import PriceField from '../../../components/organisms/PriceField';
import RecordEditor from '../../../components/organisms/RecordEditor';
import { usePricedService } from '../../../hooks/useSettings';

const BLANK = { name: '', price: '' };

const ServiceEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const record = usePricedService(route.params?.id);

  return (
    <RecordEditor
      title={t(record.isNew ? 'settings.priceList.new' : 'settings.priceList.edit')}
      record={record}
      schema={newServiceSchema}
      blank={BLANK}
    >
      <Section icon="tag-outline" title={t('settings.priceList.service')}>
        <FormText name="name" label={t('warehouse.name')} />
        <PriceField />
      </Section>
      {record.data && (
        <ActivationButton
          name={record.data.name}
          active={record.data.active}
          consequence={t('settings.priceList.deactivation')}
          onSave={record.save}
        />
      )}
    </RecordEditor>
  );
};

export default ServiceEditorScreen;
