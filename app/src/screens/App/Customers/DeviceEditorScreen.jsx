import { useTranslation } from 'react-i18next';
import { deviceFields } from '../../../../../domain/schemas/customers.js';
import Section from '../../../components/molecules/Section';
import DeviceFields, { BLANK_DEVICE } from '../../../components/organisms/DeviceFields';
import RecordEditor from '../../../components/organisms/RecordEditor';
import { showToast } from '../../../helpers/toasts';
import { useDevice } from '../../../hooks/useCustomers';

const DeviceEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { id, customerId } = route.params ?? {};
  const record = useDevice(id);

  const save = async (fields) => {
    await record.save(record.isNew ? { ...fields, customer_id: customerId } : fields);
    showToast(t('common.saved'));
    navigation.goBack();
  };

  return (
    <RecordEditor
      title={t(record.isNew ? 'customers.device.new' : 'customers.device.edit')}
      record={record}
      schema={deviceFields}
      blank={BLANK_DEVICE}
      onSubmit={save}
    >
      <Section icon="water-boiler" title={t('customers.device.title')}>
        <DeviceFields />
      </Section>
    </RecordEditor>
  );
};

export default DeviceEditorScreen;
