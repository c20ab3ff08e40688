import { StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import SearchBox from '../molecules/SearchBox';
import Sheet from '../molecules/Sheet';
import PagedList from './PagedList';

/** A sheet with a search box over a PagedList, whose props it passes on. `bottom` stays in sight. */
const PickerSheet = ({
  title,
  searchLabel,
  onSearch,
  autoFocus,
  onClose,
  bottom,
  ...listProps
}) => (
  <Sheet title={title} onClose={onClose}>
    {onSearch && (
      <SearchBox
        label={searchLabel}
        onSearch={onSearch}
        autoFocus={autoFocus}
        style={styles.search}
      />
    )}
    <PagedList {...listProps} onRefresh={undefined} />
    {bottom && <View style={styles.bottom}>{bottom}</View>}
  </Sheet>
);

const { colors, space } = theme;

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.sm },
  bottom: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

export default PickerSheet;
