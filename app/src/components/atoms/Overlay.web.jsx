import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

const TAB_STOPS = 'button:not(:disabled), input, select, textarea, [tabindex="0"]';

const holdFocus = (layer) => {
  if (!layer) return undefined;
  const opener = document.activeElement;
  if (!layer.contains(opener)) layer.focus();
  return () => opener?.focus({ preventScroll: true });
};

const keepTabInside = (event) => {
  const stops = [...event.currentTarget.querySelectorAll(TAB_STOPS)];
  const [leaving, entering] = event.shiftKey ? [stops[0], stops.at(-1)] : [stops.at(-1), stops[0]];
  if (event.target !== leaving && event.target !== event.currentTarget) return;
  event.preventDefault();
  entering.focus();
};

/** The layer above the screens that holds a dialog or a sheet. It keeps the focus, and Escape closes it. */
const Overlay = ({ label, onClose, children }) => (
  <Portal>
    <View
      ref={holdFocus}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      onKeyDownCapture={(event) => {
        if (event.key === 'Escape') onClose();
        if (event.key === 'Tab') keepTabInside(event);
      }}
      style={styles.layer}
    >
      {children}
    </View>
  </Portal>
);

const styles = StyleSheet.create({ layer: { position: 'absolute', inset: 0, outlineWidth: 0 } });

export default Overlay;
