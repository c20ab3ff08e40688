import BottomSheet from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import IconButton from '../atoms/IconButton';
import Overlay from '../atoms/Overlay';
import Text from '../atoms/Text';

const SNAP_POINTS = ['100%'];
const SLIDE = { duration: 200 };

/** A bottom sheet, open for as long as it is mounted. Its children scroll by themselves. */
const Sheet = ({ title, swipeable = true, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const top = insets.top + theme.toolbarHeight;
  const margin = Math.max(insets.left, insets.right, (width - theme.widths.sheet) / 2);
  return (
    <Overlay label={title} onClose={onClose}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <BottomSheet
        snapPoints={SNAP_POINTS}
        topInset={top}
        animationConfigs={SLIDE}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enablePanDownToClose={swipeable}
        onClose={onClose}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={Handle}
        style={[styles.sheet, { marginHorizontal: margin }]}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={top + theme.space.xl}
          style={layoutStyles.fill}
        >
          <View style={styles.heading}>
            <Text role="heading" aria-level={2} variant="title" style={layoutStyles.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <View style={[layoutStyles.fill, { paddingBottom: insets.bottom }]}>{children}</View>
        </KeyboardAvoidingView>
      </BottomSheet>
    </Overlay>
  );
};

const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

const { colors, radius, space } = theme;

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', justifyContent: 'center', height: space.xl },
  grip: {
    width: theme.touch,
    height: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.border,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
});

export default Sheet;
