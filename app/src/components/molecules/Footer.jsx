import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';

/** The buttons that stay in sight at the foot of a screen or a sheet. On a desk they keep to the right. */
const Footer = ({ onDesk, children }) => (
  <View style={styles.ground}>
    <View style={[layoutStyles.column, onDesk && layoutStyles.desk]}>
      <View style={[styles.content, onDesk && styles.atEnd]}>{children}</View>
    </View>
  </View>
);

const { colors, space } = theme;

const styles = StyleSheet.create({
  ground: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  atEnd: { alignSelf: 'flex-end', width: theme.widths.dialog },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
});

export default Footer;
