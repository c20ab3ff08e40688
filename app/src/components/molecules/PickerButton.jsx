import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import fieldStyles from '../../styles/fieldStyles';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Field from '../atoms/Field';
import Icon from '../atoms/Icon';
import IconButton from '../atoms/IconButton';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

/** A field that shows a choice, and opens the picker that changes it. */
const PickerButton = ({
  label,
  text,
  detail,
  placeholder,
  icon = 'menu-down',
  error,
  hint,
  onPress,
  onClear,
}) => {
  const { t } = useTranslation();
  const shown = text || (placeholder ?? t('common.choose'));
  return (
    <Field label={label} error={error} hint={hint}>
      <View style={layoutStyles.row}>
        <Touchable
          label={[`${label}: ${shown}`, detail].filter(Boolean).join(' ')}
          onPress={() => {
            Keyboard.dismiss();
            onPress();
          }}
          style={[fieldStyles.box, styles.button, Boolean(error) && fieldStyles.invalid]}
        >
          <View style={layoutStyles.fill}>
            <Text bold={Boolean(detail)} color={text ? 'text' : 'muted'}>
              {shown}
            </Text>
            {Boolean(detail) && (
              <Text variant="small" color="muted">
                {detail}
              </Text>
            )}
          </View>
          <Icon name={icon} color="muted" />
        </Touchable>
        {onClear && Boolean(text) && (
          <IconButton icon="close" label={t('common.clear', { name: label })} onPress={onClear} />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.space.sm,
    paddingRight: theme.space.md,
  },
});

export default PickerButton;
