import { useTranslation } from 'react-i18next';
import { newCustomerSchema } from '../../../../../domain/schemas/customers.js';
import Section from '../../../components/molecules/Section';
import CustomerFields, { BLANK_CUSTOMER } from '../../../components/organisms/CustomerFields';
import RecordEditor from '../../../components/organisms/RecordEditor';
import { ROUTES } from '../../../data/routes';
import { useCustomer } from '../../../hooks/useCustomers';

const CustomerEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const record = useCustomer(route.params?.id);

  return (
    <RecordEditor
      title={t(record.isNew ? 'customers.new' : 'customers.edit')}
      record={record}
      schema={newCustomerSchema}
      blank={BLANK_CUSTOMER}
      onCreated={({ id }) => navigation.replace(ROUTES.Customer, { id })}
    >
      <Section icon="account" title={t('customers.customer')}>
        <CustomerFields />
      </Section>
    </RecordEditor>
  );
};

export default CustomerEditorScreen;
