import { ScrollView, View } from 'react-native';
import Footer from '../molecules/Footer';
import ListPlaceholder from '../molecules/ListPlaceholder';
import Sheet from '../molecules/Sheet';
import SearchableList from './SearchableList';

const ShortList = ({ list, renderItem, empty }) => (
  <ScrollView>
    {list.items.map((item) => (
      <View key={item.id}>{renderItem(item)}</View>
    ))}
    {list.items.length === 0 && <ListPlaceholder list={list} empty={empty} />}
  </ScrollView>
);

/**
 * A sheet around a SearchableList, whose props it passes on. A list too short for a search leaves
 * out `onSearch`, and takes only the room that it needs. `bottom` stays in sight.
 */
const PickerSheet = ({ title, onClose, bottom, ...listProps }) => (
  <Sheet title={title} fitsContent={!listProps.onSearch} onClose={onClose}>
    {listProps.onSearch ? <SearchableList {...listProps} /> : <ShortList {...listProps} />}
    {bottom && <Footer>{bottom}</Footer>}
  </Sheet>
);

export default PickerSheet;
