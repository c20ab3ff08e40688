import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Modal } from 'react-native-paper';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Overlay from '../atoms/Overlay';
import Text from '../atoms/Text';

/** Open for as long as it is mounted. One that holds typed text sets `dismissable={false}`. */
const Dialog = ({ title, dismissable = true, onClose, children }) => {
  const { t } = useTranslation();
  // On iOS Paper draws the card in two layers, and a `maxWidth` would reach only the inner one.
  const width = Math.min(theme.widths.dialog, useWindowDimensions().width - 2 * theme.space.lg);
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <View style={layoutStyles.fill}>
          <Modal
            visible
            dismissable={dismissable}
            dismissableBackButton
            onDismiss={onClose}
            overlayAccessibilityLabel={t('common.close')}
            style={styles.margins}
            contentContainerStyle={[styles.dialog, { width }]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              <Text role="heading" aria-level={2} variant="title">
                {title}
              </Text>
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  margins: { padding: theme.space.lg },
  dialog: {
    alignSelf: 'center',
    maxHeight: '100%',
    borderRadius: theme.radius.lg,
    backgroundColor: theme.colors.surface,
  },
  body: { gap: theme.space.lg, padding: theme.space.xl },
});

export default Dialog;
