import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import Text from './Text';

/** A label above an input, and its error or hint below. */
const Field = ({ label, error, hint, children }) => (
  <View style={styles.field}>
    {Boolean(label) && (
      <Text variant="small" bold>
        {label}
      </Text>
    )}
    {children}
    {Boolean(error) && (
      <Text role="alert" aria-live="polite" variant="small" color="danger">
        {error}
      </Text>
    )}
    {Boolean(hint) && !error && (
      <Text variant="caption" color="muted">
        {hint}
      </Text>
    )}
  </View>
);

const styles = StyleSheet.create({ field: { gap: theme.space.xs } });

export default Field;
