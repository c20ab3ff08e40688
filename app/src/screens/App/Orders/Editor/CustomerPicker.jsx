import { useTranslation } from 'react-i18next';
import Button from '../../../../components/atoms/Button';
import Flag from '../../../../components/atoms/Flag';
import ListRow from '../../../../components/molecules/ListRow';
import PickerSheet from '../../../../components/organisms/PickerSheet';
import { DEVICE_ICONS } from '../../../../data/icons';
import { deviceName } from '../../../../helpers/deviceName';
import { soleDevice } from '../../../../helpers/soleDevice';
import { useCustomerSearch } from '../../../../hooks/useOrderEditor';

const CustomerRow = ({ customer, query, onPress }) => {
  const { t } = useTranslation();
  const device = soleDevice(customer, query);
  const count = customer.devices.filter(({ active }) => active).length;
  return (
    <ListRow
      title={customer.name}
      subtitle={[customer.address, customer.phone].filter(Boolean).join(' · ')}
      right={null}
      onPress={onPress}
    >
      <Flag
        bold={false}
        icon={device ? DEVICE_ICONS[device.type] : 'home-group'}
        label={
          device
            ? [deviceName(device), device.serial].filter(Boolean).join(' · ')
            : t('customers.deviceCount', { count })
        }
      />
    </ListRow>
  );
};

const CustomerPicker = ({ onPick, onNew, onClose }) => {
  const { t } = useTranslation();
  const { list, query, setQuery } = useCustomerSearch();
  return (
    <PickerSheet
      title={t('orders.editor.chooseCustomer')}
      searchLabel={t('customers.search')}
      onSearch={setQuery}
      debounced
      autoFocus
      list={list}
      renderItem={(customer) => (
        <CustomerRow customer={customer} query={query} onPress={() => onPick(customer, query)} />
      )}
      empty={{
        icon: 'account-search',
        title: t(query ? 'orders.editor.noCustomerMatch' : 'customers.empty.title'),
        text: t('orders.editor.addCustomerHere'),
      }}
      bottom={
        <Button
          kind="outlined"
          icon="account-plus"
          label={t('customers.new')}
          onPress={() => onNew(query.trim())}
        />
      }
      onClose={onClose}
    />
  );
};

export default CustomerPicker;
