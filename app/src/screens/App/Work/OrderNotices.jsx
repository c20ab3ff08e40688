import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../../domain/orderStatus.js';
import Notice from '../../../components/molecules/Notice';
import TitledNotice from '../../../components/molecules/TitledNotice';
import { ROUTES } from '../../../data/routes';
import { problemText } from '../../../helpers/problemText';
import { isInStock } from '../../../helpers/shortage';
import useStock from '../../../hooks/useStock';
import OrderChangesNotice from '../Sync/OrderChangesNotice';
import { useFromOrder, useOrderContext } from './orderContext';
import useTimeOffer from './useTimeOffer';

const refusalAdvice = ({ code }, isManager) => {
  if (code !== 'not_enough_stock') return 'kept';
  return isManager ? 'bookReceipt' : 'managerTold';
};

const FinishNotice = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { order, manager } = useOrderContext();
  const parts = useFromOrder((whole) => whole.parts);
  const { byId: stock } = useStock();
  const isRestocked = order.finish.error?.code === 'not_enough_stock' && isInStock(parts, stock);
  const { state, error } = isRestocked ? { state: 'ready' } : order.finish;
  const shortLine = parts.find((line) => line.name === error?.params?.item);
  const openItem = () => navigation.navigate(ROUTES.StockItem, { id: shortLine.item_id });
  const advice = error && state === 'refused' ? refusalAdvice(error, Boolean(manager)) : state;
  const headlines = {
    waiting: () => t('work.finish.connect'),
    refused: () => problemText(error),
  };
  return (
    <TitledNotice
      kind={state === 'ready' ? 'success' : 'warning'}
      icon={state === 'waiting' ? 'cloud-upload' : undefined}
      title={headlines[state]?.() ?? t(`work.finish.${state}`)}
      text={t(`work.finish.advice.${advice}`, { name: order.finish.signerName })}
      action={manager && shortLine && { label: t('work.finish.openItem'), onPress: openItem }}
    />
  );
};

/** What holds this order up, or how it ended, at the top of every tab. */
const OrderNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { order, resume, manager } = useOrderContext();
  const timeOffer = useTimeOffer(order);
  return (
    <>
      <OrderChangesNotice orderId={order.id} />
      {order.status === 'completed' && (
        <Notice
          kind="success"
          text={t('work.finish.signedBy', { name: order.signer_name })}
          action={timeOffer}
        />
      )}
      {order.status === 'cancelled' && (
        <TitledNotice icon="cancel" title={t('work.cancel.notice')} text={order.cancel_reason} />
      )}
      {order.finish && <FinishNotice />}
      {order.refusedCount > 0 && (
        <Notice
          kind="warning"
          text={t('work.refused', { count: order.refusedCount })}
          action={{
            label: t('work.actions.review'),
            onPress: () => navigation.navigate(ROUTES.NeedsAttention),
          }}
        />
      )}
      {isOpen(order) && Boolean(order.hold_reason) && (
        <Notice
          icon="pause-circle"
          text={t('common.onHoldFor', { reason: order.hold_reason })}
          action={{ label: t('work.actions.resume'), onPress: () => resume() }}
        />
      )}
      {manager && order.late_lines && (
        <Notice
          kind="warning"
          text={t('work.lateLines')}
          action={{
            label: t('work.actions.markReviewed'),
            loading: manager.markReviewed.running,
            onPress: () => manager.markReviewed.run(),
          }}
        />
      )}
    </>
  );
};

export default OrderNotices;
