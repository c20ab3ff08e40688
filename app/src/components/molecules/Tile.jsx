import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

const LONG_FIGURE = 10;

/** A solid tile with one figure. Tiles share the width of a row that wraps. */
const Tile = ({ icon, value, label, color = 'primary', onPress, style }) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { label: `${value} ${label}`, onDark: true, onPress })}
      style={[styles.tile, { backgroundColor: theme.colors[color] ?? color }, style]}
    >
      <Icon name={icon} size={28} color="onDark" />
      <Text variant={String(value).length > LONG_FIGURE ? 'title' : 'figure'} color="onDark" center>
        {value}
      </Text>
      <Text variant="small" color="onDark" center>
        {label}
      </Text>
    </Frame>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexBasis: 130,
    alignItems: 'center',
    alignSelf: 'stretch',
    justifyContent: 'center',
    minHeight: 120,
    padding: theme.space.sm,
    borderRadius: theme.radius.lg,
    boxShadow: theme.shadow,
  },
});

export default Tile;
