import { StyleSheet, View } from 'react-native';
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

// The library keeps the last toast mounted out of sight, where a screen reader would still find it.
const renderToast = ({ type, text1, isVisible, hide, props: { action } }) =>
  isVisible && (
    <View style={[styles.toast, { backgroundColor: theme.colors[KINDS[type].ground] }]}>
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
    marginLeft: theme.touch + theme.space.xs,
    marginRight: theme.space.xs,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.md,
    boxShadow: theme.shadow,
  },
  text: { flexShrink: 1, paddingVertical: theme.space.sm },
});

export default ToastHost;
