import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useLayoutEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import ListPlaceholder from '../molecules/ListPlaceholder';
import usePullToRefresh from '../molecules/usePullToRefresh';

// Lists put their newest row first, where it should come into sight.
const NO_ANCHORING = { disabled: true };

const RowCountContext = createContext(null);

// FlashList throws if a row reports its size after a search has made the list too short for it.
const Cell = ({ index, onLayout, ...props }) => {
  const rowCount = useContext(RowCountContext);
  return <View {...props} onLayout={(event) => index < rowCount.current && onLayout(event)} />;
};

/**
 * A list that mounts only the rows in sight and asks for more at its end. `list` is
 * `{ items, loading, error, refresh?, loadMore? }`, and `empty` holds the props of an EmptyState.
 * With `asCard`, the rows form one card in a window too wide for them to reach its edges.
 */
const PagedList = ({ list, renderItem, empty, header, wide, asCard, ...props }) => {
  const { items = [], refresh, loadMore } = list;
  const column = [layoutStyles.column, wide && layoutStyles.desk];
  const pull = usePullToRefresh(refresh);
  const rowCount = useRef(0);
  useLayoutEffect(() => {
    rowCount.current = items.length;
  });
  const isCard = useWindowDimensions().width > theme.widths.readable && asCard;
  const frameOf = (index) =>
    isCard && [styles.card, index === 0 && styles.top, index === items.length - 1 && styles.bottom];
  return (
    <RowCountContext value={rowCount}>
      <FlashList
        data={items}
        CellRendererComponent={Cell}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={column}>
            <View style={frameOf(index)}>{renderItem(item, index)}</View>
          </View>
        )}
        ListHeaderComponent={header && <View style={column}>{header}</View>}
        ListEmptyComponent={<ListPlaceholder list={list} empty={empty} />}
        ListFooterComponent={<View style={styles.end} />}
        onEndReached={loadMore && (() => loadMore())}
        onEndReachedThreshold={1}
        {...pull}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </RowCountContext>
  );
};

const { colors, radius, space } = theme;

const styles = StyleSheet.create({
  end: { paddingBottom: space.lg },
  card: {
    overflow: 'hidden',
    marginHorizontal: space.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  bottom: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
});

export default PagedList;
