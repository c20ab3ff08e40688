import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isManager } from '../../../../../domain/roles.js';
import Text from '../../../components/atoms/Text';
import ListRow from '../../../components/molecules/ListRow';
import DirectoryScreen from '../../../components/organisms/DirectoryScreen';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { noneDeactivated } from '../../../helpers/directoryViews';
import { withUnit } from '../../../helpers/lineText';
import useSession from '../../../hooks/useSession';
import { useWarehouse } from '../../../hooks/useWarehouse';
import theme from '../../../themes/theme';
import LowBadge from './LowBadge';

const ItemRow = ({ item, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const levels = { reserved: format.number(item.reserved), min: format.number(item.min_qty) };
  return (
    <ListRow
      title={item.name}
      subtitle={`${item.sku} · ${format.money(item.price)}`}
      right={
        <View style={styles.quantity}>
          <Text bold style={styles.figure}>
            {withUnit(item.qty, item.unit, format)}
          </Text>
          <LowBadge item={item} />
        </View>
      }
      onPress={onPress}
    >
      <Text variant="small" color="muted">
        {t('warehouse.levels', levels)}
      </Text>
    </ListRow>
  );
};

const viewOf = ({ low, inactive } = {}) => (low && 'low') || (inactive && 'inactive') || 'active';

const WarehouseScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const mayEdit = isManager(useSession().user);
  const view = viewOf(route.params);
  const { list, lowCount, isSearching, setQuery } = useWarehouse(view);
  const options = [
    { value: 'active', label: t('warehouse.all') },
    { value: 'low', label: t('warehouse.lowCount', { number: lowCount }) },
    ...(mayEdit ? [{ value: 'inactive', label: t('common.activation.inactive') }] : []),
  ];
  const show = (chosen) => navigation.replaceParams(chosen === 'active' ? {} : { [chosen]: true });
  const empty = {
    active: {
      icon: 'warehouse',
      title: t('warehouse.empty.title'),
      text: t(mayEdit ? 'warehouse.empty.manager' : 'warehouse.empty.technician'),
      action: mayEdit && {
        kind: 'outlined',
        label: t('settings.import.title'),
        onPress: () => navigation.navigate(ROUTES.Import, { kind: 'stock' }),
      },
    },
    low: {
      icon: 'check-circle-outline',
      title: t('warehouse.noneLow'),
      text: t('warehouse.lowRule'),
    },
    inactive: noneDeactivated(t),
  };

  return (
    <DirectoryScreen
      title={t('common.screens.Warehouse')}
      search={{ label: t('warehouse.search'), onSearch: setQuery, isActive: isSearching }}
      views={{ value: view, options, onChange: show }}
      list={list}
      renderItem={(item) => (
        <ItemRow
          item={item}
          onPress={() => navigation.navigate(ROUTES.StockItem, { id: item.id })}
        />
      )}
      empty={empty[view]}
      create={
        mayEdit && {
          label: t('warehouse.new'),
          onPress: () => navigation.navigate(ROUTES.StockItemEditor),
        }
      }
    />
  );
};

const styles = StyleSheet.create({
  quantity: { alignItems: 'flex-end', gap: theme.space.xs, maxWidth: '40%' },
  figure: { textAlign: 'right' },
});

export default WarehouseScreen;
