import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Field from '../atoms/Field';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

/** One choice among a few, all in sight. Each option is `{ value, label, icon? }`. */
const ChoiceChips = ({ label, hideLabel, value, options, onChange, error, hint }) => (
  <Field label={!hideLabel && label} error={error} hint={hint}>
    <View role="radiogroup" aria-label={label} style={layoutStyles.wrap}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const ink = isChosen ? 'onDark' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isChosen}
            onDark={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={ink} />}
            <Text bold={isChosen} color={ink} center style={layoutStyles.shrink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  </Field>
);

const { colors, space } = theme;

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: theme.radius.md,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.secondary, backgroundColor: colors.secondary },
});

export default ChoiceChips;
