import { StyleSheet } from 'react-native';
import theme from '../themes/theme';

const { colors, space } = theme;

/** The outlined box that selects, dates and pickers share with text inputs. */
const fieldStyles = StyleSheet.create({
  box: {
    minHeight: theme.touch,
    paddingHorizontal: space.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: theme.radius.md,
    outlineColor: colors.primary,
    backgroundColor: colors.surface,
  },
  text: { color: colors.text, fontFamily: theme.fonts.regular, fontSize: theme.type.body },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
});

export default fieldStyles;
