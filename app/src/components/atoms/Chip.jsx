import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Icon from './Icon';
import Text from './Text';

const Chip = ({ label, icon, color = 'secondary' }) => (
  <View style={[styles.chip, { backgroundColor: theme.colors[color] ?? color }]}>
    {icon && <Icon name={icon} size={14} color="onDark" />}
    <Text variant="caption" bold color="onDark" style={layoutStyles.shrink}>
      {label}
    </Text>
  </View>
);

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.xs,
    maxWidth: '100%',
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.xs - 1,
    borderRadius: theme.radius.pill,
  },
});

export default Chip;
