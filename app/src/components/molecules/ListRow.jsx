import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

/** `right` stands at the end of the row, and `children` under the subtitle. */
const ListRow = ({
  title,
  subtitle,
  icon,
  right,
  selected,
  onPress,
  style,
  children,
  ...props
}) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={[styles.row, selected && styles.selected, style]} {...props}>
      {icon && <Icon name={icon} color="secondary" />}
      <View style={layoutStyles.fill}>
        <Text bold>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {typeof right === 'string' ? <Text bold>{right}</Text> : right}
      {selected && <Icon name="check" />}
      {onPress && right === undefined && !selected && <Icon name="chevron-right" color="border" />}
    </Frame>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: theme.touch + space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.infoTint },
});

export default ListRow;
