import BottomSheet from '@gorhom/bottom-sheet';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import sheetStyles from '../../styles/sheetStyles';
import theme from '../../themes/theme';

const { colors, radius, space } = theme;

const SNAP_POINTS = ['100%'];
const SLIDE = { duration: 200 };

const Handle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

/** Slides up to just under the toolbar. Only its handle drags it, so a list inside scrolls freely. */
const SheetPanel = ({ swipeable, onClose, children }) => {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const top = insets.top + theme.toolbarHeight;
  const margin = Math.max(insets.left, insets.right, (width - theme.widths.sheet) / 2);
  return (
    <BottomSheet
      snapPoints={SNAP_POINTS}
      topInset={top}
      animationConfigs={SLIDE}
      enableDynamicSizing={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableContentPanningGesture={false}
      enablePanDownToClose={swipeable}
      onClose={onClose}
      // By default a screen reader finds one slider, and nothing of what the sheet holds.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={Handle}
      containerStyle={{ marginHorizontal: margin }}
      style={sheetStyles.panel}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top + styles.handle.height}
        style={{ flex: 1, marginBottom: insets.bottom }}
      >
        {children}
      </KeyboardAvoidingView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  handle: { alignItems: 'center', justifyContent: 'center', height: space.xl },
  grip: {
    width: theme.touch,
    height: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.border,
  },
});

export default SheetPanel;
