import { useTranslation } from 'react-i18next';
import { siteAddress, warrantyStatus } from '../../../../../domain/devices.js';
import { isManager } from '../../../../../domain/roles.js';
import Chip from '../../../components/atoms/Chip';
import ListRow from '../../../components/molecules/ListRow';
import Loaded from '../../../components/molecules/Loaded';
import Notice from '../../../components/molecules/Notice';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import ValueRow from '../../../components/molecules/ValueRow';
import ActivationButton from '../../../components/organisms/ActivationButton';
import OrderLinks from '../../../components/organisms/OrderLinks';
import { useFormat } from '../../../context/formatContext';
import { DEVICE_ICONS } from '../../../data/icons';
import { ROUTES } from '../../../data/routes';
import { deviceName } from '../../../helpers/deviceName';
import { useDevice } from '../../../hooks/useCustomers';
import useSession from '../../../hooks/useSession';
import { recordParams } from '../Documents/recordParams';
import ServiceHistory from './ServiceHistory';

const WARRANTY_LOOKS = {
  active: { icon: 'shield-check', color: 'success' },
  expired: { icon: 'shield-off-outline', color: 'muted' },
};

const DeviceFacts = ({ device }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const warranty = warrantyStatus(device, format.today());
  const facts = {
    type: t(`common.deviceType.${device.type}`),
    make: device.make,
    model: device.model,
    serial: device.serial,
    install_date: device.install_date && format.date(device.install_date),
    warranty_end: device.warranty_end && format.date(device.warranty_end),
  };
  return (
    <Section icon={DEVICE_ICONS[device.type]} title={deviceName(device)}>
      {Object.entries(facts).map(([name, value]) => (
        <ValueRow key={name} label={t(`common.device.${name}`)} value={value} />
      ))}
      <ValueRow label={t('customers.device.status')}>
        <Chip label={t(`common.warranty.${warranty}`)} {...WARRANTY_LOOKS[warranty]} />
      </ValueRow>
    </Section>
  );
};

const Site = ({ device, onOpenCustomer }) => {
  const { t } = useTranslation();
  const { customer } = device;
  return (
    <Section flush icon="map-marker" title={t('customers.device.site')}>
      <ListRow
        icon="account"
        title={customer.name}
        subtitle={siteAddress({ customer, device })}
        onPress={onOpenCustomer}
      />
      {Boolean(device.access_note) && (
        <ListRow icon="key" title={t('common.device.access_note')} subtitle={device.access_note} />
      )}
    </Section>
  );
};

const DeviceScreen = ({ navigation: { navigate }, route: { params } }) => {
  const { t } = useTranslation();
  const mayEdit = isManager(useSession().user);
  const { id } = params;
  const record = useDevice(id);
  const takesOrders = mayEdit && record.data?.active && record.data.customer.active;
  const edit = {
    icon: 'pencil',
    label: t('customers.device.edit'),
    onPress: () => navigate(ROUTES.DeviceEditor, { id }),
  };
  const newOrder = () => navigate(ROUTES.OrderEditor, { deviceId: id });
  const openOrder = (order) => navigate(ROUTES.Order, { id: order.id });
  const openPdf = (order) => navigate(ROUTES.Document, recordParams(order));

  return (
    <Screen
      title={t('customers.device.title')}
      actions={[mayEdit && record.data && edit]}
      onRefresh={record.refresh}
      mainAction={
        takesOrders && { icon: 'plus', label: t('customers.newOrder'), onPress: newOrder }
      }
    >
      <Loaded query={record}>
        {(device) => (
          <>
            {!device.active && <Notice kind="warning" text={t('customers.device.isInactive')} />}
            <DeviceFacts device={device} />
            <Site
              device={device}
              onOpenCustomer={() => navigate(ROUTES.Customer, { id: device.customer_id })}
            />
            {device.open_orders.length > 0 && (
              <Section flush icon="clipboard-list" title={t('customers.device.openOrders')}>
                <OrderLinks
                  orders={device.open_orders}
                  detailOf={(order) => order.description}
                  onOpen={openOrder}
                />
              </Section>
            )}
            <ServiceHistory
              orders={device.history}
              seesAll={mayEdit}
              onOpen={openOrder}
              onOpenPdf={openPdf}
            />
            {mayEdit && (
              <ActivationButton
                name={deviceName(device)}
                active={device.active}
                consequence={t('customers.device.deactivation')}
                onSave={record.save}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default DeviceScreen;
