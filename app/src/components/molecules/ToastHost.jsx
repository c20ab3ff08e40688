import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import theme from '../../themes/theme';
import Button from '../atoms/Button';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';

const KINDS = {
  success: { icon: 'check-circle', ground: 'success' },
  error: { icon: 'alert-circle', ground: 'danger' },
  warning: { icon: 'alert', ground: 'warning' },
  info: { icon: 'information', ground: 'text' },
};

const LEFT = theme.touch + theme.space.xs;
const RIGHT = theme.space.xs;

const Message = ({ type, text1, hide, props: { action } }) => {
  // On a phone it covers the whole title, rather than leave halves of letters at its sides.
  const minWidth = Math.min(useWindowDimensions().width - LEFT - RIGHT, theme.widths.dialog);
  return (
    <View style={[styles.toast, { minWidth, backgroundColor: theme.colors[KINDS[type].ground] }]}>
      <Icon name={KINDS[type].icon} size={20} color="onDark" />
      <Text role="alert" aria-live="polite" variant="small" bold color="onDark" style={styles.text}>
        {text1}
      </Text>
      {action && (
        <Button
          kind="text"
          color="onDark"
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
};

// The library keeps the last toast mounted out of sight, where a screen reader would still find it.
const renderToast = (toast) => toast.isVisible && <Message {...toast} />;

const config = Object.fromEntries(Object.keys(KINDS).map((kind) => [kind, renderToast]));

/** Toasts stand over the toolbar's title, clear of Back, the main action and the keyboard. */
const ToastHost = () => (
  <Toast config={config} topOffset={useSafeAreaInsets().top + theme.space.xs} />
);

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.sm,
    minHeight: theme.touch,
    maxWidth: theme.widths.sheet,
    marginLeft: LEFT,
    marginRight: RIGHT,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.md,
    boxShadow: theme.shadow,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: theme.space.sm },
});

export default ToastHost;
