import { useTranslation } from 'react-i18next';
import Text from '../../../components/atoms/Text';
import Notice from '../../../components/molecules/Notice';
import { useFormat } from '../../../context/formatContext';
import { changeText } from '../../../helpers/timelineText';
import useOfficeChanges from '../../../hooks/useOfficeChanges';

const LINES_PER_CHANGE = 3;

/** Tells a technician what somebody else changed in an order, until they have seen it. */
const OrderChangesNotice = ({ orderId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { notices, dismiss } = useOfficeChanges();
  const notice = notices[orderId];
  if (!notice) return null;
  return (
    <Notice
      text={t(notice.isGone ? `sync.gone.${notice.closedAs ?? 'somehow'}` : 'sync.orderChanged', {
        number: notice.number,
      })}
      action={{ label: t('sync.gotIt'), onPress: () => dismiss(orderId) }}
    >
      {Object.entries(notice.changes).map(([field, change]) => (
        <Text key={field} variant="small" bold numberOfLines={LINES_PER_CHANGE}>
          {changeText([field, change], { t, format })}
        </Text>
      ))}
    </Notice>
  );
};

export default OrderChangesNotice;
