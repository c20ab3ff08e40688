import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sum } from '../../../../../../domain/decimal.js';
import { LINE_FIELDS } from '../../../../../../domain/lines.js';
import Button from '../../../../components/atoms/Button';
import AddTile from '../../../../components/molecules/AddTile';
import { useFormat } from '../../../../context/formatContext';
import { isUnavailable } from '../../../../helpers/shortage';
import theme from '../../../../themes/theme';
import { useFromOrder, useOrderContext } from '../orderContext';
import CatalogSheet from './CatalogSheet';
import { offerUndo } from './undoToast';

const TILE_COUNT = 6;
const TILE_MIN_WIDTH = 136;

/** Gives `add(item, warning)`, which adds one and says so. */
const useAdding = (kind) => {
  const { t } = useTranslation();
  const { addOne } = useOrderContext();
  return (item, warning) => {
    const text = t(`work.lines.${warning ? 'addedWithWarning' : 'added'}`, {
      name: item.name,
      warning,
    });
    offerUndo(addOne(kind, item), text, warning && 'warning');
  };
};

const UsualTile = memo(function UsualTile({ kind, item, count, warningOnAdding }) {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { fontScale } = useWindowDimensions();
  const add = useAdding(kind);
  return (
    <AddTile
      title={item.name}
      detail={money(item.price)}
      warning={isUnavailable(item) && t('work.parts.noneAvailable')}
      count={count}
      onPress={() => add(item, warningOnAdding)}
      style={[styles.tile, { minWidth: Math.min(TILE_MIN_WIDTH * fontScale, 280) }]}
    />
  );
});

/** The most used parts or services as tiles, and a button to search them all. A tap adds one. */
const AddFromCatalog = ({ kind, useCatalog, warningOnAdding }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const ordered = useFromOrder((order) => order[kind]);
  const { items, mostUsed } = useCatalog();
  const add = useAdding(kind);
  const [isSearching, setSearching] = useState(false);

  // A short list is shown whole, so that a new firm has tiles before it has any history.
  const unused = items.length <= TILE_COUNT ? items.filter((item) => !mostUsed.includes(item)) : [];
  const usual = [...mostUsed, ...unused].slice(0, TILE_COUNT);

  const countOf = (item) => {
    const lines = ordered.filter((line) => line[LINE_FIELDS[kind].source] === item.id);
    return lines.length > 0 ? format.number(sum(lines.map((line) => line.qty))) : undefined;
  };

  return (
    <View style={styles.tiles}>
      {usual.map((item) => (
        <UsualTile
          key={item.id}
          kind={kind}
          item={item}
          count={countOf(item)}
          warningOnAdding={warningOnAdding?.(item)}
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
          countOf={countOf}
          onPick={(item) => {
            setSearching(false);
            add(item, warningOnAdding?.(item));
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
