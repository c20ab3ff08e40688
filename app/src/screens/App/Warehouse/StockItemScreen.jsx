import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isManager } from '../../../../../domain/roles.js';
import { availableStock } from '../../../../../domain/stock.js';
import Text from '../../../components/atoms/Text';
import ListRow from '../../../components/molecules/ListRow';
import Loaded from '../../../components/molecules/Loaded';
import Notice from '../../../components/molecules/Notice';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import ValueRow from '../../../components/molecules/ValueRow';
import PagedList from '../../../components/organisms/PagedList';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import useSession from '../../../hooks/useSession';
import { useStockItem } from '../../../hooks/useWarehouse';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';
import LowBadge from './LowBadge';
import MovementButtons from './MovementButtons';

const REASON_ICONS = {
  receipt: 'tray-arrow-down',
  adjustment: 'plus-minus-variant',
  order: 'clipboard-check-outline',
};

const Levels = ({ item }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const inUnits = (quantity) => `${format.number(quantity)} ${item.unit}`;
  return (
    <View style={styles.header}>
      {!item.active && <Notice kind="warning" text={t('warehouse.isInactive')} />}
      <Section icon="package-variant-closed" title={item.name}>
        <ValueRow bold label={t('warehouse.inStock')}>
          <View style={layoutStyles.wrap}>
            <LowBadge item={item} />
            <Text variant="title">{inUnits(item.qty)}</Text>
          </View>
        </ValueRow>
        <ValueRow label={t('warehouse.reserved')} value={inUnits(item.reserved)} />
        <ValueRow label={t('warehouse.available')} value={inUnits(availableStock(item))} />
        <ValueRow label={t('warehouse.minimum')} value={inUnits(item.min_qty)} />
        <ValueRow label={t('warehouse.sku')} value={item.sku} />
        <ValueRow label={t('warehouse.price')} value={format.money(item.price)} />
      </Section>
      <Text role="heading" aria-level={2} variant="heading">
        {t('warehouse.movements')}
      </Text>
    </View>
  );
};

const MovementRow = ({ movement, onOpenOrder }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { reason, delta, note, order_id: orderId } = movement;
  const isOutgoing = delta.startsWith('-');
  return (
    <ListRow
      icon={REASON_ICONS[reason]}
      title={[t(`warehouse.reason.${reason}`), movement.order_number].filter(Boolean).join(' ')}
      subtitle={[format.instant(movement.at), movement.user_name].filter(Boolean).join(' · ')}
      right={
        <Text bold color={isOutgoing ? 'text' : 'success'}>
          {`${isOutgoing ? '−' : '+'}${format.number(Math.abs(delta))}`}
        </Text>
      }
      onPress={orderId ? () => onOpenOrder(orderId) : undefined}
    >
      {Boolean(note) && <Text variant="small">{note}</Text>}
    </ListRow>
  );
};

const StockItemScreen = ({ navigation: { navigate }, route: { params } }) => {
  const { t } = useTranslation();
  const { item, movements } = useStockItem(params.id);
  const mayEdit = isManager(useSession().user) && item.data;
  const edit = {
    icon: 'pencil',
    label: t('warehouse.edit'),
    onPress: () => navigate(ROUTES.StockItemEditor, { id: params.id }),
  };

  return (
    <Screen
      title={t('warehouse.item')}
      scroll={false}
      actions={[mayEdit && edit]}
      footer={mayEdit && <MovementButtons item={item.data} />}
    >
      <Loaded query={item}>
        {(data) => (
          <PagedList
            tabIndex={0}
            list={movements}
            header={<Levels item={data} />}
            renderItem={(movement) => (
              <MovementRow
                movement={movement}
                onOpenOrder={(id) => navigate(ROUTES.Order, { id })}
              />
            )}
            empty={{ title: t('warehouse.noMovements'), text: t('warehouse.noMovementsHint') }}
          />
        )}
      </Loaded>
    </Screen>
  );
};

const { space } = theme;

const styles = StyleSheet.create({
  header: { gap: space.lg, padding: space.lg, paddingBottom: space.sm },
});

export default StockItemScreen;
