import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';

/** Fields side by side where each can be `minWidth` wide, and otherwise one under the other. */
const FieldRow = ({ minWidth = 200, gap = 'md', children }) => (
  <View style={[styles.row, { gap: theme.space[gap] }]}>
    {Children.map(
      children,
      (child) => child && <View style={[styles.cell, { flexBasis: minWidth }]}>{child}</View>,
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default FieldRow;
