import { StyleSheet } from 'react-native';
import theme from '../themes/theme';

const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: theme.space.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.space.sm,
  },
  stack: { gap: theme.space.lg },
  card: {
    overflow: 'hidden',
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
  column: { width: '100%', maxWidth: theme.widths.readable, alignSelf: 'center' },
  desk: { maxWidth: theme.widths.desk },
});

export default layoutStyles;
