import { StyleSheet } from 'react-native';
import theme from '../themes/theme';

const { space } = theme;

const listStyles = StyleSheet.create({
  controls: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  card: { marginHorizontal: space.lg, marginVertical: space.md / 2 },
});

export default listStyles;
