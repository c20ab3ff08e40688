import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../../../components/atoms/Chip';
import Icon from '../../../../components/atoms/Icon';
import Text from '../../../../components/atoms/Text';
import ListRow from '../../../../components/molecules/ListRow';
import PickerSheet from '../../../../components/organisms/PickerSheet';
import { useFormat } from '../../../../context/formatContext';
import { unitPrice } from '../../../../helpers/lineText';
import layoutStyles from '../../../../styles/layoutStyles';

/** Searches the warehouse or the price list on the device. Before a search, the most used come first. */
const CatalogSheet = ({ kind, useCatalog, availability, countOf, onPick, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const { items, mostUsed, loading, error } = useCatalog({ query });
  const listed = useMemo(
    () => (query ? items : [...mostUsed, ...items.filter((item) => !mostUsed.includes(item))]),
    [query, items, mostUsed],
  );

  const renderItem = (item) => {
    const stock = availability?.(item);
    const count = countOf(item);
    return (
      <ListRow
        title={item.name}
        subtitle={[item.sku, unitPrice(item.price, item.unit, format)].filter(Boolean).join(' · ')}
        onPress={() => onPick(item)}
        right={
          <View style={layoutStyles.row}>
            {count && <Chip label={`× ${count}`} color="primary" />}
            <Icon name="plus-circle" size={28} />
          </View>
        }
      >
        {stock && (
          <Text variant="small" bold={stock.isShort} color={stock.isShort ? 'warning' : 'success'}>
            {stock.text}
          </Text>
        )}
      </ListRow>
    );
  };

  return (
    <PickerSheet
      title={t(`work.${kind}.pick`)}
      searchLabel={t(`work.${kind}.search`)}
      onSearch={setQuery}
      list={{ items: listed, loading, error: loading ? error : null }}
      renderItem={renderItem}
      empty={{
        icon: 'magnify',
        title: t(query ? 'work.lines.noMatch' : `work.${kind}.emptyCatalog`),
        text: t(`work.${kind}.whoAdds`),
      }}
      onClose={onClose}
    />
  );
};

export default CatalogSheet;
