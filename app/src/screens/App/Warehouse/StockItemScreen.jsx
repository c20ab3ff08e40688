import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isManager } from '../../../../../domain/roles.js';
import { availableStock } from '../../../../../domain/stock.js';
import Text from '../../../components/atoms/Text';
import ListHeader from '../../../components/molecules/ListHeader';
import ListRow from '../../../components/molecules/ListRow';
import Loaded from '../../../components/molecules/Loaded';
import Notice from '../../../components/molecules/Notice';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import ValueRow from '../../../components/molecules/ValueRow';
import PagedList from '../../../components/organisms/PagedList';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { withUnit } from '../../../helpers/lineText';
import useSession from '../../../hooks/useSession';
import { useStockItem } from '../../../hooks/useWarehouse';
import layoutStyles from '../../../styles/layoutStyles';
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
  const inUnits = (quantity) => withUnit(quantity, item.unit, format);
  return (
    <ListHeader title={t('warehouse.movements')}>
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
    </ListHeader>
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
            asCard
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

export default StockItemScreen;
