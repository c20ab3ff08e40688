import { View } from 'react-native';
import { useFormat } from '../../context/formatContext';
import layoutStyles from '../../styles/layoutStyles';
import Text from '../atoms/Text';
import ListRow from '../molecules/ListRow';
import OrderFlags from '../molecules/OrderFlags';
import StatusChip from '../molecules/StatusChip';

/** Open orders as the rows of a flush Section. `detailOf` gives what tells them apart. */
const OrderLinks = ({ orders, detailOf, onOpen }) => {
  const format = useFormat();
  return orders.map((order) => (
    <ListRow
      key={order.id}
      title={order.number}
      subtitle={detailOf(order)}
      onPress={() => onOpen(order)}
    >
      <View style={layoutStyles.wrap}>
        <StatusChip status={order.status} />
        <Text variant="small">{format.nearDate(order.due_date)}</Text>
        <OrderFlags order={order} />
      </View>
    </ListRow>
  ));
};

export default OrderLinks;
