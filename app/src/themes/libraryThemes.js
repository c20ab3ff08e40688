import { DefaultTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PAPER_DEFAULTS } from 'react-native-paper';
import theme from './theme';

const { colors, fonts, radius } = theme;

// Each weight is a family of its own, so asking for a weight as well would thicken it twice.
const regular = { fontFamily: fonts.regular, fontWeight: 'normal' };
const bold = { fontFamily: fonts.bold, fontWeight: 'normal' };

export const paperTheme = {
  ...PAPER_DEFAULTS,
  roundness: radius.md,
  fonts: configureFonts({ config: { ...regular, letterSpacing: 0 } }),
  colors: {
    ...PAPER_DEFAULTS.colors,
    primary: colors.primary,
    error: colors.danger,
    background: colors.surface,
    surface: colors.surface,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.border,
    backdrop: colors.backdrop,
  },
};

export const navigationTheme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
  },
  fonts: { regular, medium: bold, bold, heavy: bold },
};
