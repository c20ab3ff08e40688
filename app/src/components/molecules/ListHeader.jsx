import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import Text from '../atoms/Text';

/** What stands above a list's rows and scrolls with them: `children`, then the rows' `title`. */
const ListHeader = ({ title, children }) => (
  <View style={styles.header}>
    {children}
    <Text role="heading" aria-level={2} variant="heading">
      {title}
    </Text>
  </View>
);

const { space } = theme;

const styles = StyleSheet.create({
  header: { gap: space.lg, padding: space.lg, paddingBottom: space.sm },
});

export default ListHeader;
