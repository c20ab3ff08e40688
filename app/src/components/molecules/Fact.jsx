import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';

/** A line of text that its icon explains, such as an address. */
const Fact = ({ icon, text, lines, selectable }) => (
  <View style={styles.fact}>
    <Icon name={icon} size={18} color="secondary" />
    <Text variant="small" numberOfLines={lines} selectable={selectable} style={layoutStyles.fill}>
      {text}
    </Text>
  </View>
);

const styles = StyleSheet.create({ fact: { flexDirection: 'row', gap: theme.space.sm } });

export default Fact;
