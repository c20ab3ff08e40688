import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

/** Long figures are set smaller, so that a month's earnings fit half of a small phone. */
const figureVariant = (value) => {
  const { length } = String(value);
  if (length > 11) return 'body';
  return length > 8 ? 'title' : 'figure';
};

/** A solid tile with one figure. Tiles share the width of a row that wraps. */
const Tile = ({ icon, value, label, color = 'primary', onPress, style }) => {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { label: `${value} ${label}`, onDark: true, onPress })}
      style={[styles.tile, { backgroundColor: theme.colors[color] ?? color }, style]}
    >
      <Icon name={icon} size={28} color="onDark" />
      <Text variant={figureVariant(value)} bold style={styles.line} color="onDark" center>
        {value}
      </Text>
      <Text variant="small" color="onDark" center style={styles.line}>
        {label}
      </Text>
    </Frame>
  );
};

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch' },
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
