import { StyleSheet, useWindowDimensions, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import sheetStyles from '../../styles/sheetStyles';
import theme from '../../themes/theme';

/**
 * The sheet without its drag, and centred in a wide window. The phone's version brings an animation
 * library that would add a quarter to a browser's first load.
 */
const SheetPanel = ({ fitsContent, children }) => {
  const isCentred = useWindowDimensions().width > theme.widths.readable;
  return (
    <View style={[styles.room, isCentred && styles.centredRoom]}>
      <View
        style={[
          sheetStyles.panel,
          styles.panel,
          fitsContent ? layoutStyles.shrink : layoutStyles.fill,
          isCentred && styles.centred,
        ]}
      >
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  room: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: theme.toolbarHeight,
    pointerEvents: 'box-none',
  },
  centredRoom: { justifyContent: 'center', paddingBottom: theme.toolbarHeight },
  panel: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.widths.sheet,
    paddingTop: theme.space.sm,
  },
  centred: { maxHeight: theme.widths.readable, borderRadius: theme.radius.lg },
});

export default SheetPanel;
