import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../../../components/atoms/Text';
import layoutStyles from '../../../../styles/layoutStyles';
import table from '../../../../styles/orderTableStyles';
import theme from '../../../../themes/theme';

const COLUMNS = ['number', 'customer', 'problem', 'assignee', 'due', 'status'];

const OrderTableHead = ({ isChoosing }) => {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[layoutStyles.column, layoutStyles.desk]}>
      <View style={[table.row, styles.head]}>
        {isChoosing && <View style={table.checkbox} />}
        {COLUMNS.map((column) => (
          <Text key={column} variant="small" bold color="onDark" style={table[column]}>
            {t(`orders.column.${column}`)}
          </Text>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  head: {
    marginTop: theme.space.sm,
    borderTopLeftRadius: theme.radius.md,
    borderTopRightRadius: theme.radius.md,
    backgroundColor: theme.colors.primary,
  },
});

export default OrderTableHead;
