import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import Button from '../atoms/Button';

/** The foot of a dialog: the way out, then the buttons that are passed in. */
const DialogActions = ({ cancelLabel, onCancel, children }) => {
  const { t } = useTranslation();
  return (
    <View style={[layoutStyles.wrap, styles.end]}>
      <Button kind="text" label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      {children}
    </View>
  );
};

const styles = StyleSheet.create({ end: { justifyContent: 'flex-end' } });

export default DialogActions;
