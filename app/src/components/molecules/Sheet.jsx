import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import IconButton from '../atoms/IconButton';
import Overlay from '../atoms/Overlay';
import SheetPanel from '../atoms/SheetPanel';
import Text from '../atoms/Text';

/** A bottom sheet, open for as long as it is mounted. Its children scroll by themselves. */
const Sheet = ({ title, swipeable = true, fitsContent, onClose, children }) => {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <SheetPanel swipeable={swipeable} fitsContent={fitsContent} onClose={onClose}>
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} variant="title" style={layoutStyles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <View style={fitsContent ? styles.fitted : layoutStyles.fill}>{children}</View>
      </SheetPanel>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.colors.backdrop },
  fitted: { flexGrow: 1, flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: theme.space.lg,
    paddingRight: theme.space.xs,
  },
});

export default Sheet;
