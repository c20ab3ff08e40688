import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import IconButton from '../atoms/IconButton';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

/** A quantity between two large buttons. `less`, `edit` and `more` are each `{ label, onPress }`. */
const Stepper = ({ value, less, edit, more }) => (
  <View style={styles.stepper}>
    {less && <IconButton icon="minus" style={styles.step} {...less} />}
    <Touchable style={styles.box} {...edit}>
      <Text variant="heading" center>
        {value}
      </Text>
    </Touchable>
    {more && <IconButton icon="plus" style={styles.step} {...more} />}
  </View>
);

const { colors, radius, space, touch } = theme;

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', gap: space.xs, marginLeft: 'auto', maxWidth: '100%' },
  step: { width: touch + space.xs, borderRadius: radius.md, backgroundColor: colors.selected },
  box: {
    flexShrink: 1,
    justifyContent: 'center',
    minWidth: touch + space.sm,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
});

export default Stepper;
