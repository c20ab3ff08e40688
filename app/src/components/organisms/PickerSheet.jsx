import { StyleSheet } from 'react-native';
import theme from '../../themes/theme';
import Footer from '../molecules/Footer';
import SearchBox from '../molecules/SearchBox';
import Sheet from '../molecules/Sheet';
import PagedList from './PagedList';

/** A sheet with a search box over a PagedList, whose props it passes on. `bottom` stays in sight. */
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
  <Sheet title={title} onClose={onClose}>
    {onSearch && (
      <SearchBox
        label={searchLabel}
        onSearch={onSearch}
        debounced={debounced}
        autoFocus={autoFocus}
        style={styles.search}
      />
    )}
    <PagedList {...listProps} onRefresh={undefined} />
    {bottom && <Footer>{bottom}</Footer>}
  </Sheet>
);

const { space } = theme;

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.sm },
});

export default PickerSheet;
