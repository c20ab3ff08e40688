import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOpen } from '../../../../../domain/orderStatus.js';
import Flag from '../../../components/atoms/Flag';
import Text from '../../../components/atoms/Text';
import OrderFlags from '../../../components/molecules/OrderFlags';
import StatusChip from '../../../components/molecules/StatusChip';
import { useFormat } from '../../../context/formatContext';
import layoutStyles from '../../../styles/layoutStyles';
import orderColors from '../../../styles/orderColors';
import theme from '../../../themes/theme';

/** Heads every tab, in the colours of the order's card. */
const StatusStrip = ({ order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { tint, ink } = orderColors(order, format.today());
  const isSigned = order.finish && order.finish.state !== 'outdated';
  return (
    <View style={[layoutStyles.wrap, styles.strip, { backgroundColor: tint }]}>
      <StatusChip status={order.status} />
      <OrderFlags order={order} />
      {isSigned && <Flag icon="draw" color="warning" label={t('sync.signed')} />}
      {!isSigned && (isOpen(order) || order.completed_at) && (
        <Text variant="small" color={ink} style={styles.date}>
          {isOpen(order)
            ? t('common.due', { date: format.nearDate(order.due_date) })
            : format.instant(order.completed_at)}
        </Text>
      )}
    </View>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  strip: {
    rowGap: space.xs,
    marginHorizontal: -space.lg,
    marginTop: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  date: { marginLeft: 'auto' },
});

export default StatusStrip;
