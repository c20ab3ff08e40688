import { StyleSheet } from 'react-native';
import theme from '../themes/theme';

const sheetStyles = StyleSheet.create({
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: theme.radius.lg,
    borderTopRightRadius: theme.radius.lg,
    backgroundColor: theme.colors.surface,
  },
});

export default sheetStyles;
