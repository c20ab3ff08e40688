import { StyleSheet, View } from 'react-native';
import { siteAddress } from '../../../../../../domain/devices.js';
import Text from '../../../../components/atoms/Text';
import Touchable from '../../../../components/atoms/Touchable';
import DeviceTypeFlag from '../../../../components/molecules/DeviceTypeFlag';
import OrderFlags from '../../../../components/molecules/OrderFlags';
import OrderSnags from '../../../../components/molecules/OrderSnags';
import StatusChip from '../../../../components/molecules/StatusChip';
import { useFormat } from '../../../../context/formatContext';
import orderColors from '../../../../styles/orderColors';
import table from '../../../../styles/orderTableStyles';
import theme from '../../../../themes/theme';
import AssigneeLine from '../AssigneeLine';

/** An order card laid out for a desk. */
const OrderTableRow = ({ order, mark, ...props }) => {
  const format = useFormat();
  const { color, tint, ink } = orderColors(order, format.today());
  return (
    <Touchable
      style={[
        table.row,
        styles.row,
        { borderLeftColor: color },
        ink === 'danger' && { backgroundColor: tint },
      ]}
      {...props}
    >
      {mark}
      <View style={table.number}>
        <Text bold color={ink}>
          {order.number}
        </Text>
        {order.status === 'completed' && (
          <Text variant="small" color="muted">
            {format.money(order.total)}
          </Text>
        )}
      </View>
      <View style={table.customer}>
        <Text bold numberOfLines={1}>
          {order.customer.name}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1}>
          {siteAddress(order)}
        </Text>
      </View>
      <View style={table.problem}>
        <Text variant="small" numberOfLines={1}>
          {order.description}
        </Text>
        <DeviceTypeFlag device={order.device} />
        <OrderSnags order={order} />
      </View>
      <View style={table.assignee}>
        <AssigneeLine order={order} />
      </View>
      <View style={table.due}>
        <Text variant="small" color={ink}>
          {format.nearDate(order.due_date)}
        </Text>
        <OrderFlags order={order} withoutHold />
      </View>
      <View style={table.status}>
        <StatusChip status={order.status} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { marginBottom: 1, backgroundColor: theme.colors.surface },
});

export default OrderTableRow;
