import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import usePullToRefresh from './usePullToRefresh';

/** A scrolling column of a readable width, or with `wide` of a desk's. */
const ScrollBody = ({ wide, onRefresh, style, children, ...props }) => {
  const pull = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={pull && <RefreshControl {...pull} />}
      contentContainerStyle={[layoutStyles.column, wide && layoutStyles.desk, styles.body, style]}
      {...props}
    >
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: theme.space.lg, padding: theme.space.lg },
});

export default ScrollBody;
