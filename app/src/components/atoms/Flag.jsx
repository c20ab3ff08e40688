import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Icon from './Icon';
import Text from './Text';

/** A word with an icon, so that its colour is never the only sign. */
const Flag = ({ label, icon, color = 'muted', bold = true }) => (
  <View style={styles.flag}>
    <Icon name={icon} size={18} color={color} />
    <Text variant="small" bold={bold} color={color} style={layoutStyles.shrink}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', gap: theme.space.xs, flexShrink: 1 },
});

export default Flag;
