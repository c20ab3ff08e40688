import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';

/** The buttons that stay in sight at the foot of a screen or a sheet. */
const Footer = ({ children }) => (
  <View style={styles.ground}>
    <View style={[layoutStyles.column, styles.content]}>{children}</View>
  </View>
);

const { colors, space } = theme;

const styles = StyleSheet.create({
  ground: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});

export default Footer;
