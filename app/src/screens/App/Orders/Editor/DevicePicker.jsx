import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/atoms/Button';
import ListRow from '../../../../components/molecules/ListRow';
import WarrantyFlag from '../../../../components/molecules/WarrantyFlag';
import PickerSheet from '../../../../components/organisms/PickerSheet';
import { DEVICE_ICONS } from '../../../../data/icons';
import { deviceName } from '../../../../helpers/deviceName';
import { devicesMatching } from '../../../../helpers/soleDevice';

const SEARCH_FROM = 6;

const DevicePicker = ({ devices, currentId, onPick, onNew, onClose }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <PickerSheet
      title={t('orders.editor.chooseDevice')}
      searchLabel={t('orders.editor.deviceSearch')}
      onSearch={devices.items.length >= SEARCH_FROM ? setQuery : undefined}
      list={{ ...devices, items: devicesMatching(devices.items, query) }}
      renderItem={(device) => (
        <ListRow
          icon={DEVICE_ICONS[device.type]}
          title={deviceName(device)}
          subtitle={[device.site_address, device.serial].filter(Boolean).join(' · ')}
          right={null}
          selected={device.id === currentId}
          onPress={() => onPick(device)}
        >
          <WarrantyFlag device={device} />
        </ListRow>
      )}
      empty={{ icon: 'magnify', title: t('orders.editor.noDeviceMatch') }}
      bottom={
        <Button kind="outlined" icon="plus" label={t('customers.device.new')} onPress={onNew} />
      }
      onClose={onClose}
    />
  );
};

export default DevicePicker;
