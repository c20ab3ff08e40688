import { StyleSheet, useWindowDimensions, View } from 'react-native';
import sheetStyles from '../../styles/sheetStyles';
import theme from '../../themes/theme';

/**
 * The sheet without its drag, and centred in a wide window. The phone's version brings an animation
 * library that would add a quarter to a browser's first load.
 */
const SheetPanel = ({ children }) => {
  const isCentred = useWindowDimensions().width > theme.widths.readable;
  return (
    <View style={[sheetStyles.panel, styles.panel, isCentred && styles.centred]}>{children}</View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: theme.widths.sheet,
    marginTop: theme.toolbarHeight,
    paddingTop: theme.space.sm,
  },
  centred: {
    maxHeight: theme.widths.readable,
    marginBottom: theme.toolbarHeight,
    borderRadius: theme.radius.lg,
  },
});

export default SheetPanel;
