import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Flag from '../../../components/atoms/Flag';
import layoutStyles from '../../../styles/layoutStyles';

/** Who has the order and, until they start it, whether their phone has received it. */
const AssigneeLine = ({ order }) => {
  const { t } = useTranslation();
  const receipt = order.received_at
    ? { icon: 'check-all', color: 'secondary', label: t('orders.received') }
    : { icon: 'cellphone-off', label: t('orders.notReceived') };
  return (
    <View style={[layoutStyles.wrap, styles.tight]}>
      <Flag
        icon={order.assignee ? 'account' : 'account-question-outline'}
        color={order.assignee ? 'text' : 'muted'}
        bold={false}
        label={order.assignee?.name ?? t('common.unassigned')}
      />
      {(order.status === 'assigned' || (order.status === 'in_progress' && !order.received_at)) && (
        <Flag bold={false} {...receipt} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ tight: { rowGap: 0 } });

export default AssigneeLine;
