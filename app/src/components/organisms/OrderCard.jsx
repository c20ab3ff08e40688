import { StyleSheet, View } from 'react-native';
import { siteAddress } from '../../../../domain/devices.js';
import { useFormat } from '../../context/formatContext';
import layoutStyles from '../../styles/layoutStyles';
import orderColors from '../../styles/orderColors';
import theme from '../../themes/theme';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';
import DeviceTypeFlag from '../molecules/DeviceTypeFlag';
import OrderFlags from '../molecules/OrderFlags';
import OrderSnags from '../molecules/OrderSnags';
import StatusChip from '../molecules/StatusChip';

/** `children` go under the problem. A `mark` stands before the number. */
const OrderCard = ({ order, mark, style, children, ...props }) => {
  const format = useFormat();
  const { color, tint, ink } = orderColors(order, format.today());
  return (
    <Touchable style={[styles.card, { backgroundColor: tint }, style]} {...props}>
      <View style={[styles.stripe, { backgroundColor: color }]} />
      <View style={styles.body}>
        <View style={layoutStyles.spread}>
          <View style={layoutStyles.row}>
            {mark}
            <Text variant="heading" color={ink}>
              {order.number}
            </Text>
          </View>
          <StatusChip status={order.status} />
        </View>
        <View>
          <Text bold numberOfLines={2}>
            {order.customer.name}
          </Text>
          <Text variant="small" color="muted" numberOfLines={2}>
            {siteAddress(order)}
          </Text>
        </View>
        <Text variant="small" numberOfLines={2}>
          {order.description}
        </Text>
        <OrderSnags order={order} />
        {children}
        <View style={[layoutStyles.wrap, styles.foot]}>
          <DeviceTypeFlag device={order.device} />
          <OrderFlags order={order} withoutHold />
          {order.status === 'completed' && (
            <Text variant="small" bold>
              {format.money(order.total)}
            </Text>
          )}
          <Text variant="small" bold color={ink} style={styles.date}>
            {format.nearDate(order.due_date)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
};

const { space } = theme;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', borderRadius: theme.radius.lg, boxShadow: theme.shadow },
  stripe: { width: space.md },
  body: { flex: 1, gap: space.xs, padding: space.md },
  foot: { rowGap: space.xs, marginTop: space.xs },
  date: { marginLeft: 'auto' },
});

export default OrderCard;
