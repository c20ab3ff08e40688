import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import Text from '../atoms/Text';

/** A line of a bill: what it is, and the amount. How it came about goes `aside` or in a `detail` below. */
const AmountRow = ({ label, aside, detail, amount, bold, isTotal }) => {
  const emphasis = isTotal ? { variant: 'title' } : { bold };
  return (
    <View accessible testID={`amount:${label}`}>
      <View style={styles.row}>
        <Text {...emphasis} style={styles.label}>
          {label}
          {Boolean(aside) && (
            <Text variant="small" color="muted">{`  ${aside.replaceAll(' ', '\u00a0')}`}</Text>
          )}
        </Text>
        <Text {...emphasis} style={styles.amount}>
          {amount}
        </Text>
      </View>
      {Boolean(detail) && (
        <Text variant="small" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: theme.space.md },
  label: { flex: 1 },
  amount: { maxWidth: '60%', textAlign: 'right' },
});

export default AmountRow;
