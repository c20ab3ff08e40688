import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Icon from '../atoms/Icon';
import IconButton from '../atoms/IconButton';
import Text from '../atoms/Text';

/** A white card under a navy title band. `flush` drops the padding, for rows that bring their own. */
const Section = ({ title, icon, action, flush, children }) => (
  <View style={layoutStyles.card}>
    <View style={styles.band}>
      {icon && <Icon name={icon} size={20} color="onDark" />}
      <Text role="heading" aria-level={2} bold color="onDark" style={styles.title}>
        {title}
      </Text>
      {action && <IconButton color="onDark" style={styles.action} {...action} />}
    </View>
    <View style={!flush && styles.body}>{children}</View>
  </View>
);

const { colors, space } = theme;

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.primary,
  },
  title: { flex: 1, paddingVertical: space.md },
  action: { marginRight: -space.md },
  body: { gap: space.md, padding: space.lg },
});

export default Section;
