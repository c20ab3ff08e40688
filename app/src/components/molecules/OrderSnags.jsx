import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../domain/orderStatus.js';
import Flag from '../atoms/Flag';

/** What holds an order up, or waits for the manager, in words. */
const OrderSnags = ({ order }) => {
  const { t } = useTranslation();
  const snag = (icon, label) => <Flag icon={icon} color="warning" bold={false} label={label} />;
  return (
    <>
      {isOpen(order) &&
        Boolean(order.hold_reason) &&
        snag('pause-circle', t('common.onHoldFor', { reason: order.hold_reason }))}
      {Boolean(order.short_item) &&
        snag('package-variant-remove', t('problems.not_enough_stock', { item: order.short_item }))}
      {isOpen(order) &&
        order.assignee?.active === false &&
        snag('account-off', t('common.assigneeDeactivated'))}
      {order.late_lines && snag('playlist-plus', t('common.lateLines'))}
    </>
  );
};

export default OrderSnags;
