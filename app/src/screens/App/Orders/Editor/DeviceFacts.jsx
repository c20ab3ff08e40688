import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Flag from '../../../../components/atoms/Flag';
import Text from '../../../../components/atoms/Text';
import Notice from '../../../../components/molecules/Notice';
import WarrantyFlag from '../../../../components/molecules/WarrantyFlag';
import { ROUTES } from '../../../../data/routes';

const SHOWN_ORDERS = 3;

/** What a dispatcher should know before saving: above all, whether the call is a repeat. */
const DeviceFacts = ({ device, date, openOrders }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <WarrantyFlag device={device} date={date} />
      {Boolean(device.site_address) && (
        <Flag icon="map-marker" bold={false} label={device.site_address} />
      )}
      {Boolean(device.access_note) && <Flag icon="key" bold={false} label={device.access_note} />}
      {openOrders.slice(-SHOWN_ORDERS).map(({ id, number, description, assignee }) => (
        <Notice
          key={id}
          kind="warning"
          text={t('orders.editor.alreadyOpen', {
            number,
            name: assignee?.name ?? t('common.unassigned'),
          })}
          action={{
            label: t('orders.editor.open'),
            onPress: () => navigation.push(ROUTES.Order, { id }),
          }}
        >
          <Text variant="small" color="muted" numberOfLines={2}>
            {description}
          </Text>
        </Notice>
      ))}
      {openOrders.length > SHOWN_ORDERS && (
        <Text variant="small" color="muted">
          {t('orders.editor.moreOpen', { count: openOrders.length - SHOWN_ORDERS })}
        </Text>
      )}
    </>
  );
};

export default DeviceFacts;
