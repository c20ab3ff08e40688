import { useTranslation } from 'react-i18next';
import { isDelayed, isOpen, isUrgent } from '../../../../domain/orderStatus.js';
import { useFormat } from '../../context/formatContext';
import Flag from '../atoms/Flag';

/** An order's flags, to stand in a row that wraps. */
const OrderFlags = ({ order, withoutHold }) => {
  const { t } = useTranslation();
  const today = useFormat().today();
  return (
    <>
      {isDelayed(order, today) && (
        <Flag icon="clock-alert" color="danger" label={t('common.delayed')} />
      )}
      {isUrgent(order) && <Flag icon="flag" color="warning" label={t('common.urgent')} />}
      {!withoutHold && isOpen(order) && Boolean(order.hold_reason) && (
        <Flag icon="pause-circle" color="secondary" label={t('common.onHold')} />
      )}
      {order.is_warranty && (
        <Flag icon="shield-check" color="secondary" label={t('common.underWarranty')} />
      )}
    </>
  );
};

export default OrderFlags;
