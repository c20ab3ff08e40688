import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import EmptyState from '../molecules/EmptyState';
import LoadState from '../molecules/LoadState';
import usePullToRefresh from '../molecules/usePullToRefresh';

// Lists put their newest row first, where it should come into sight.
const NO_ANCHORING = { disabled: true };

/**
 * A list that mounts only the rows in sight and asks for more at its end. `list` is
 * `{ items, loading, error, refresh?, loadMore? }`, and `empty` holds the props of an EmptyState.
 */
const PagedList = ({ list, renderItem, empty, header, footer, wide, ...props }) => {
  const { items = [], loading, error, refresh, loadMore } = list;
  const column = [layoutStyles.column, wide && layoutStyles.desk];
  const pull = usePullToRefresh(refresh);
  const isWaiting = loading || error;
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => <View style={column}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header && <View style={column}>{header}</View>}
      ListEmptyComponent={
        isWaiting ? <LoadState error={error} onRetry={refresh} /> : <EmptyState {...empty} />
      }
      ListFooterComponent={<View style={[column, styles.end]}>{footer}</View>}
      onEndReached={loadMore && (() => loadMore())}
      onEndReachedThreshold={1}
      {...pull}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
};

const styles = StyleSheet.create({ end: { paddingBottom: theme.space.lg } });

export default PagedList;
