import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import PickerSelect from 'react-native-picker-select';
import fieldStyles from '../../styles/fieldStyles';
import theme from '../../themes/theme';
import Field from '../atoms/Field';
import Icon from '../atoms/Icon';

const Arrow = () => <Icon name="menu-down" color="muted" />;

/** With a `placeholder`, choosing nothing stays possible and gives `''`. */
const Select = ({ label, value, options, onChange, placeholder, error, hint }) => {
  const { t } = useTranslation();
  const chosen = options.find((option) => option.value === value);
  const blank = (placeholder || !chosen) && { label: placeholder ?? t('common.choose'), value: '' };
  const items = [blank, ...options]
    .filter(Boolean)
    .map((item) => ({ ...item, key: `${item.value}.` }));
  const shown = chosen ?? blank;
  const input = StyleSheet.flatten([
    fieldStyles.box,
    fieldStyles.text,
    styles.input,
    Boolean(error) && fieldStyles.invalid,
  ]);
  return (
    <Field label={label} error={error} hint={hint}>
      <PickerSelect
        items={items}
        value={shown.value}
        // The library also calls this when its props change, with the value that it was just given.
        onValueChange={(picked) => picked !== shown.value && onChange(picked)}
        placeholder={{}}
        doneText={t('common.done')}
        useNativeAndroidPickerStyle={false}
        fixAndroidTouchableBug
        Icon={Arrow}
        pickerProps={{ accessibilityLabel: label }}
        touchableWrapperProps={{ accessibilityLabel: `${label}: ${shown.label}` }}
        style={{
          inputIOS: input,
          inputAndroid: input,
          inputWeb: { ...input, appearance: 'none', textOverflow: 'ellipsis' },
          inputIOSContainer: styles.untouchable,
          iconContainer: styles.arrow,
        }}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  input: { width: '100%', paddingRight: theme.touch - theme.space.sm },
  untouchable: { pointerEvents: 'none' },
  arrow: {
    top: 0,
    bottom: 0,
    right: theme.space.md,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

export default Select;
