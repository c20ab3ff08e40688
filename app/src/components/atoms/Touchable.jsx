import { Pressable, StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';

/** Anything that can be tapped: large enough for a gloved thumb, and shaded while pressed. */
const Touchable = ({ label, role = 'button', onDark, disabled, style, children, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={[styles.target, style, disabled && styles.disabled]}
    {...props}
  >
    {({ pressed, hovered }) => (
      <>
        {children}
        {(pressed || hovered) && (
          <View style={[styles.shade, onDark && styles.shadeOnDark, !pressed && styles.hovered]} />
        )}
      </>
    )}
  </Pressable>
);

const styles = StyleSheet.create({
  target: { minHeight: theme.touch, minWidth: theme.touch, overflow: 'hidden' },
  disabled: { opacity: 0.5 },
  shade: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: theme.colors.pressed,
  },
  shadeOnDark: { backgroundColor: theme.colors.pressedOnDark },
  hovered: { opacity: 0.4 },
});

export default Touchable;
