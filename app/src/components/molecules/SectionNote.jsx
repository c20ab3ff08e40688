import { StyleSheet } from 'react-native';
import theme from '../../themes/theme';
import Text from '../atoms/Text';

/** Stands in a flush Section that has no rows. */
const SectionNote = ({ children }) => (
  <Text color="muted" style={styles.note}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ note: { padding: theme.space.lg } });

export default SectionNote;
