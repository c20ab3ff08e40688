import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { siteAddress } from '../../../../../../domain/devices.js';
import Button from '../../../../components/atoms/Button';
import Text from '../../../../components/atoms/Text';
import Fact from '../../../../components/molecules/Fact';
import Section from '../../../../components/molecules/Section';
import ValueRow from '../../../../components/molecules/ValueRow';
import WarrantyFlag from '../../../../components/molecules/WarrantyFlag';
import Timeline from '../../../../components/organisms/Timeline';
import { useFormat } from '../../../../context/formatContext';
import { DEVICE_ICONS } from '../../../../data/icons';
import { ROUTES } from '../../../../data/routes';
import { deviceName } from '../../../../helpers/deviceName';
import { openLink, phoneLink } from '../../../../helpers/openLink';
import { useFromOrder, useOrderContext } from '../orderContext';
import HistorySection from './HistorySection';

const OrderTimeline = () => <Timeline events={useFromOrder((order) => order.timeline)} />;

/** Everything about the job but its lines: problem, customer, device, history and timeline. */
const JobDetails = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { order } = useOrderContext();
  const { customer, device } = order;
  const link = (route, id, label) => ({
    icon: 'chevron-right',
    label: t(`work.job.${label}`),
    onPress: () => navigation.navigate(route, { id }),
  });

  return (
    <>
      <Section icon="alert-circle" title={t('work.job.problem')}>
        <Text selectable>{order.description}</Text>
      </Section>
      <Section
        icon="account"
        title={t('work.job.customer')}
        action={link(ROUTES.Customer, customer.id, 'openCustomer')}
      >
        <Text selectable bold>
          {customer.name}
        </Text>
        <Fact selectable icon="map-marker" text={siteAddress(order)} />
        {Boolean(device.access_note) && <Fact selectable icon="key" text={device.access_note} />}
        {Boolean(customer.phone) && (
          <Button
            kind="outlined"
            icon="phone"
            label={t('work.job.call', { name: customer.phone })}
            onPress={() => openLink(phoneLink(customer.phone))}
          />
        )}
      </Section>
      <Section
        icon={DEVICE_ICONS[device.type]}
        title={t(`common.deviceType.${device.type}`)}
        action={link(ROUTES.Device, device.id, 'openDevice')}
      >
        <Text selectable bold>
          {deviceName(device)}
        </Text>
        <ValueRow label={t('common.device.serial')} value={device.serial} />
        {device.install_date && (
          <ValueRow label={t('work.job.installed')} value={format.date(device.install_date)} />
        )}
        <WarrantyFlag device={device} date={order.order_date} />
      </Section>
      <HistorySection visits={device.history.filter((visit) => visit.id !== order.id)} />
      <OrderTimeline />
    </>
  );
};

export default JobDetails;
