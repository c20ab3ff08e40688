import { StyleSheet } from 'react-native';
import theme from '../themes/theme';

const { colors, space } = theme;

const orderTableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    marginHorizontal: space.lg,
    padding: space.md,
    borderLeftWidth: space.md,
    borderLeftColor: colors.primary,
  },
  checkbox: { width: 24 },
  number: { width: 96 },
  customer: { flex: 3 },
  problem: { flex: 3 },
  assignee: { width: 150 },
  due: { width: 104 },
  status: { width: 100, alignItems: 'flex-start', gap: space.xs },
});

export default orderTableStyles;
