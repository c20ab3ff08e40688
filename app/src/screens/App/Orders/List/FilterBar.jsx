import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/atoms/Button';
import IconButton from '../../../../components/atoms/IconButton';
import Dialog from '../../../../components/molecules/Dialog';
import SearchBox from '../../../../components/molecules/SearchBox';
import fieldStyles from '../../../../styles/fieldStyles';
import layoutStyles from '../../../../styles/layoutStyles';
import FilterChips from './FilterChips';
import FilterFields, { FIELD_FILTERS } from './FilterFields';

/** The search and the filters: in a row on a desk, and behind a button on a phone. */
const FilterBar = ({ filters, isInline, ...fields }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { people, onChange } = fields;
  const inSight = ['q', ...(isInline ? FIELD_FILTERS : [])];
  const others = Object.entries(filters).filter(([name]) => !inSight.includes(name));

  return (
    <>
      <View style={layoutStyles.row}>
        <SearchBox
          debounced
          label={t('orders.list.search')}
          initialText={filters.q}
          onSearch={(text) => onChange({ q: text.trim() || undefined })}
          style={layoutStyles.fill}
        />
        {!isInline && (
          <IconButton
            icon="tune-variant"
            label={t('orders.filter.title')}
            onPress={() => setOpen(true)}
            style={[fieldStyles.box, styles.square]}
          />
        )}
      </View>
      {isInline && <FilterFields {...fields} minWidth={150} />}
      {others.length > 0 && (
        <FilterChips
          filters={others}
          people={people}
          onRemove={(name) => onChange({ [name]: undefined })}
        />
      )}
      {isOpen && (
        <Dialog title={t('orders.filter.title')} onClose={() => setOpen(false)}>
          <FilterFields {...fields} minWidth={180} />
          <Button label={t('orders.filter.apply')} onPress={() => setOpen(false)} />
        </Dialog>
      )}
    </>
  );
};

const styles = StyleSheet.create({ square: { paddingHorizontal: 0 } });

export default FilterBar;
