import { ScrollView, StyleSheet, View } from 'react-native';
import theme from '../../themes/theme';
import Footer from '../molecules/Footer';
import ListPlaceholder from '../molecules/ListPlaceholder';
import SearchBox from '../molecules/SearchBox';
import Sheet from '../molecules/Sheet';
import PagedList from './PagedList';

const ShortList = ({ list, renderItem, empty }) => (
  <ScrollView>
    {list.items.map((item) => (
      <View key={item.id}>{renderItem(item)}</View>
    ))}
    {list.items.length === 0 && <ListPlaceholder list={list} empty={empty} />}
  </ScrollView>
);

/**
 * A sheet with a search box over a PagedList, whose props it passes on. A list too short for a
 * search leaves out `onSearch`, and takes only the room that it needs. `bottom` stays in sight.
 */
const PickerSheet = ({
  title,
  searchLabel,
  onSearch,
  debounced,
  autoFocus,
  onClose,
  bottom,
  ...listProps
}) => (
  <Sheet title={title} fitsContent={!onSearch} onClose={onClose}>
    {onSearch && (
      <SearchBox
        label={searchLabel}
        onSearch={onSearch}
        debounced={debounced}
        autoFocus={autoFocus}
        style={styles.search}
      />
    )}
    {onSearch ? <PagedList {...listProps} onRefresh={undefined} /> : <ShortList {...listProps} />}
    {bottom && <Footer>{bottom}</Footer>}
  </Sheet>
);

const { space } = theme;

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.sm },
});

export default PickerSheet;
