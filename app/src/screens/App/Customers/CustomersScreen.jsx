import { useTranslation } from 'react-i18next';
import { isManager } from '../../../../../domain/roles.js';
import Text from '../../../components/atoms/Text';
import ListRow from '../../../components/molecules/ListRow';
import DirectoryScreen from '../../../components/organisms/DirectoryScreen';
import { ROUTES } from '../../../data/routes';
import { activeViews, noneDeactivated } from '../../../helpers/directoryViews';
import { useCustomers } from '../../../hooks/useCustomers';
import useSession from '../../../hooks/useSession';

const CustomerRow = ({ customer, onPress }) => {
  const { t } = useTranslation();
  const count = customer.devices.filter(({ active }) => active).length;
  return (
    <ListRow title={customer.name} subtitle={customer.address} onPress={onPress}>
      <Text variant="small" color="muted">
        {[t('customers.deviceCount', { count }), customer.phone].filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
};

const CustomersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const mayEdit = isManager(useSession().user);
  const { list, isSearching, setQuery, active, setActive } = useCustomers();
  const none = {
    icon: 'account-group',
    title: t('customers.empty.title'),
    text: t(mayEdit ? 'customers.empty.manager' : 'customers.empty.technician'),
    action: mayEdit && {
      kind: 'outlined',
      label: t('settings.import.title'),
      onPress: () => navigation.navigate(ROUTES.Import, { kind: 'customers' }),
    },
  };

  return (
    <DirectoryScreen
      title={t('common.screens.Customers')}
      search={{
        label: t('customers.search'),
        onSearch: setQuery,
        isActive: isSearching,
        debounced: true,
      }}
      views={mayEdit && activeViews(t, active, setActive)}
      list={list}
      renderItem={(customer) => (
        <CustomerRow
          customer={customer}
          onPress={() => navigation.navigate(ROUTES.Customer, { id: customer.id })}
        />
      )}
      empty={active ? none : noneDeactivated(t)}
      create={
        mayEdit && {
          label: t('customers.new'),
          onPress: () => navigation.navigate(ROUTES.CustomerEditor),
        }
      }
    />
  );
};

export default CustomersScreen;
