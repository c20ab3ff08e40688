import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sum } from '../../../../../../domain/decimal.js';
import { LINE_FIELDS } from '../../../../../../domain/lines.js';
import Button from '../../../../components/atoms/Button';
import AddTile from '../../../../components/molecules/AddTile';
import { useFormat } from '../../../../context/formatContext';
import theme from '../../../../themes/theme';
import { useOrderContext } from '../orderContext';
import CatalogSheet from './CatalogSheet';
import { offerUndo } from './undoToast';

const TILE_COUNT = 6;
const TILE_MIN_WIDTH = 136;

/** The most used parts or services as tiles, and a button to search them all. A tap adds one. */
const AddFromCatalog = ({ kind, useCatalog, availability, warningOnAdding }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const { order, addOne } = useOrderContext();
  const { items, mostUsed } = useCatalog();
  const [isSearching, setSearching] = useState(false);

  // A short list is shown whole, so that a new firm has tiles before it has any history.
  const unused = items.length <= TILE_COUNT ? items.filter((item) => !mostUsed.includes(item)) : [];
  const usual = [...mostUsed, ...unused].slice(0, TILE_COUNT);

  const countOf = (item) => {
    const lines = order[kind].filter((line) => line[LINE_FIELDS[kind].source] === item.id);
    return lines.length > 0 ? format.number(sum(lines.map((line) => line.qty))) : undefined;
  };

  const add = (item) => {
    const warning = warningOnAdding?.(item);
    const text = t(`work.lines.${warning ? 'addedWithWarning' : 'added'}`, {
      name: item.name,
      warning,
    });
    offerUndo(addOne(kind, item), text, warning && 'warning');
  };

  return (
    <View style={styles.tiles}>
      {usual.map((item) => (
        <AddTile
          key={item.id}
          title={item.name}
          detail={format.money(item.price)}
          warning={availability?.(item).isShort && availability(item).text}
          count={countOf(item)}
          onPress={() => add(item)}
          style={[styles.tile, { minWidth: Math.min(TILE_MIN_WIDTH * fontScale, 280) }]}
        />
      ))}
      <Button
        kind="outlined"
        icon="magnify"
        label={t(`work.${kind}.find`)}
        onPress={() => setSearching(true)}
        style={styles.search}
      />
      {isSearching && (
        <CatalogSheet
          kind={kind}
          useCatalog={useCatalog}
          availability={availability}
          countOf={countOf}
          onPick={(item) => {
            setSearching(false);
            add(item);
          }}
          onClose={() => setSearching(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.space.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
  search: { width: '100%' },
});

export default AddFromCatalog;
