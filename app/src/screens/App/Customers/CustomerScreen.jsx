import { useTranslation } from 'react-i18next';
import { isManager } from '../../../../../domain/roles.js';
import Button from '../../../components/atoms/Button';
import Flag from '../../../components/atoms/Flag';
import ListRow from '../../../components/molecules/ListRow';
import Loaded from '../../../components/molecules/Loaded';
import Notice from '../../../components/molecules/Notice';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import SectionNote from '../../../components/molecules/SectionNote';
import WarrantyFlag from '../../../components/molecules/WarrantyFlag';
import ActivationButton from '../../../components/organisms/ActivationButton';
import { DEVICE_ICONS } from '../../../data/icons';
import { ROUTES } from '../../../data/routes';
import { deviceName } from '../../../helpers/deviceName';
import { mailLink, openLink, phoneLink } from '../../../helpers/openLink';
import { useCustomer } from '../../../hooks/useCustomers';
import useSession from '../../../hooks/useSession';

const Contact = ({ customer: { name, address, phone, email } }) => {
  const { t } = useTranslation();
  return (
    <Section flush icon="account" title={name}>
      <ListRow icon="map-marker" title={address} subtitle={t('common.customer.address')} />
      {Boolean(phone) && (
        <ListRow
          icon="phone"
          title={phone}
          subtitle={t('customers.call')}
          onPress={() => openLink(phoneLink(phone))}
        />
      )}
      {Boolean(email) && (
        <ListRow
          icon="email"
          title={email}
          subtitle={t('customers.write')}
          onPress={() => openLink(mailLink(email))}
        />
      )}
    </Section>
  );
};

const DeviceRow = ({ device, onPress }) => {
  const { t } = useTranslation();
  const facts = [t(`common.deviceType.${device.type}`), device.serial, device.site_address];
  return (
    <ListRow
      icon={DEVICE_ICONS[device.type]}
      title={deviceName(device)}
      subtitle={facts.filter(Boolean).join(' · ')}
      onPress={onPress}
    >
      {device.active ? (
        <WarrantyFlag device={device} />
      ) : (
        <Flag icon="archive-outline" label={t('common.activation.state')} />
      )}
    </ListRow>
  );
};

const CustomerScreen = ({ navigation: { navigate }, route: { params } }) => {
  const { t } = useTranslation();
  const mayEdit = isManager(useSession().user);
  const { id } = params;
  const record = useCustomer(id);
  const mayAddTo = mayEdit && record.data?.active;
  const edit = {
    icon: 'pencil',
    label: t('customers.edit'),
    onPress: () => navigate(ROUTES.CustomerEditor, { id }),
  };
  const addDevice = {
    icon: 'plus',
    label: t('customers.device.new'),
    onPress: () => navigate(ROUTES.DeviceEditor, { customerId: id }),
  };
  const newOrder = () => navigate(ROUTES.OrderEditor, { customerId: id });

  return (
    <Screen
      title={t('customers.customer')}
      actions={[mayEdit && record.data && edit]}
      onRefresh={record.refresh}
      mainAction={mayAddTo && { icon: 'plus', label: t('customers.newOrder'), onPress: newOrder }}
    >
      <Loaded query={record}>
        {(customer) => (
          <>
            {!customer.active && <Notice kind="warning" text={t('customers.isInactive')} />}
            <Contact customer={customer} />
            <Section
              flush
              icon="water-boiler"
              title={t('customers.devices')}
              action={mayAddTo && addDevice}
            >
              {customer.devices.length === 0 && (
                <SectionNote>{t('customers.noDevices')}</SectionNote>
              )}
              {customer.devices.map((device) => (
                <DeviceRow
                  key={device.id}
                  device={device}
                  onPress={() => navigate(ROUTES.Device, { id: device.id })}
                />
              ))}
            </Section>
            <Button
              kind="outlined"
              icon="clipboard-list"
              label={t('customers.orders')}
              onPress={() => navigate(ROUTES.Orders, { customer_id: id })}
            />
            {mayEdit && (
              <ActivationButton
                name={customer.name}
                active={customer.active}
                consequence={t('customers.deactivation')}
                onSave={record.save}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default CustomerScreen;
