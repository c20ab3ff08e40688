import { useTranslation } from 'react-i18next';
import { deviceFields } from '../../../../../domain/schemas/customers.js';
import Section from '../../../components/molecules/Section';
import DeviceFields, { BLANK_DEVICE } from '../../../components/organisms/DeviceFields';
import RecordEditor from '../../../components/organisms/RecordEditor';
import { useDevice } from '../../../hooks/useCustomers';

const DeviceEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const { id, customerId } = route.params ?? {};
  const record = useDevice(id);

  return (
    <RecordEditor
      title={t(record.isNew ? 'customers.device.new' : 'customers.device.edit')}
      record={record}
      schema={deviceFields}
      blank={BLANK_DEVICE}
      save={(fields) => record.save(id ? fields : { ...fields, customer_id: customerId })}
    >
      <Section icon="water-boiler" title={t('customers.device.title')}>
        <DeviceFields />
      </Section>
    </RecordEditor>
  );
};

export default DeviceEditorScreen;
