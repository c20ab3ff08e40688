import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../../components/atoms/Chip';
import Icon from '../../../../components/atoms/Icon';
import Text from '../../../../components/atoms/Text';
import ListRow from '../../../../components/molecules/ListRow';
import Sheet from '../../../../components/molecules/Sheet';
import SearchableList from '../../../../components/organisms/SearchableList';
import { useFormat } from '../../../../context/formatContext';
import { unitPrice, withUnit } from '../../../../helpers/lineText';
import { isUnavailable } from '../../../../helpers/shortage';

const Availability = ({ item }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const isShort = isUnavailable(item);
  return (
    <Text variant="small" bold={isShort} color={isShort ? 'warning' : 'success'}>
      {isShort
        ? t('work.parts.noneAvailable')
        : t('work.parts.available', { quantity: withUnit(item.available, item.unit, format) })}
    </Text>
  );
};

// The query lives inside the sheet, so that a keystroke does not render the sheet again.
const CatalogSearch = ({ kind, useCatalog, countOf, onPick }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [query, setQuery] = useState('');
  const { items, mostUsed, loading, error } = useCatalog({ query });
  const listed = useMemo(
    () => (query ? items : [...mostUsed, ...items.filter((item) => !mostUsed.includes(item))]),
    [query, items, mostUsed],
  );

  const renderItem = (item) => {
    const count = countOf(item);
    return (
      <ListRow
        title={item.name}
        subtitle={[item.sku, unitPrice(item.price, item.unit, format)].filter(Boolean).join(' · ')}
        onPress={() => onPick(item)}
        right={
          <>
            {count && <Chip label={`× ${count}`} color="primary" />}
            <Icon name="plus-circle" size={28} />
          </>
        }
      >
        {kind === 'parts' && <Availability item={item} />}
      </ListRow>
    );
  };

  return (
    <SearchableList
      searchLabel={t(`work.${kind}.search`)}
      onSearch={setQuery}
      list={{ items: listed, loading, error: loading ? error : null }}
      renderItem={renderItem}
      empty={{
        icon: 'magnify',
        title: t(query ? 'work.lines.noMatch' : `work.${kind}.emptyCatalog`),
        text: t(`work.${kind}.whoAdds`),
      }}
    />
  );
};

/** Searches the warehouse or the price list on the device. Before a search, the most used come first. */
const CatalogSheet = ({ onClose, ...props }) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`work.${props.kind}.pick`)} onClose={onClose}>
      <CatalogSearch {...props} />
    </Sheet>
  );
};

export default CatalogSheet;
