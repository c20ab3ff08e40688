import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import Text from '../atoms/Text';

/** A label and its value, which drops to a line of its own when the two do not fit. */
const ValueRow = ({ label, value, bold, children }) => (
  <View style={layoutStyles.spread}>
    <Text bold={bold} color={bold ? 'text' : 'muted'} style={styles.part}>
      {label}
    </Text>
    {children ?? (
      <Text selectable bold={bold} style={styles.part}>
        {value || '—'}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({ part: { maxWidth: '100%' } });

export default ValueRow;
