import { StyleSheet } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Icon from './Icon';
import Spinner from './Spinner';
import Text from './Text';
import Touchable from './Touchable';

const SOLID_KINDS = ['primary', 'success', 'danger'];

/** The label wraps, so that long words and large text are never cut off. */
const Button = ({ label, icon, kind = 'primary', color, loading, disabled, style, ...props }) => {
  const isSolid = SOLID_KINDS.includes(kind);
  const ink = color ?? (isSolid ? 'onDark' : 'primary');
  return (
    <Touchable
      label={label}
      onDark={ink === 'onDark'}
      disabled={disabled || loading}
      style={[
        styles.button,
        isSolid ? { backgroundColor: theme.colors[kind] } : styles[kind],
        kind === 'outlined' && { borderColor: theme.colors[ink] },
        style,
      ]}
      {...props}
    >
      {loading && <Spinner size="small" color={ink} />}
      {icon && !loading && <Icon name={icon} size={20} color={ink} />}
      <Text bold center color={ink} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.space.sm,
    maxWidth: '100%',
    paddingHorizontal: theme.space.lg,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.md,
  },
  outlined: { borderWidth: 1, backgroundColor: theme.colors.surface },
  text: { paddingHorizontal: theme.space.md },
});

export default Button;
