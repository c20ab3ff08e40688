import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { isManager } from '../../../../../domain/roles.js';
import Notice from '../../../components/molecules/Notice';
import Screen from '../../../components/molecules/Screen';
import OrderCard from '../../../components/organisms/OrderCard';
import PagedList from '../../../components/organisms/PagedList';
import { ROUTES } from '../../../data/routes';
import { NO_FILTERS, readOrderFilters } from '../../../helpers/orderFilters';
import useOrderList from '../../../hooks/useOrderList';
import useSession from '../../../hooks/useSession';
import layoutStyles from '../../../styles/layoutStyles';
import listStyles from '../../../styles/listStyles';
import theme from '../../../themes/theme';
import AssigneeLine from './AssigneeLine';
import FilterBar from './List/FilterBar';
import OrderTableHead from './List/OrderTableHead';
import OrderTableRow from './List/OrderTableRow';
import useChoosing from './List/useChoosing';
import newOrderAction from './newOrderAction';

/** The route's params are the filters, so a filtered list has an address of its own. */
const OrdersScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const mayAssign = isManager(useSession().user);
  const { filters, problems } = readOrderFilters(route.params);
  const { list, people, fetchOpenOrders } = useOrderList(filters);
  const { start, choosing } = useChoosing(fetchOpenOrders);
  const [clearCount, setClearCount] = useState(0);
  const isTable = width >= theme.widths.tableFrom * fontScale;

  const clearFilters = () => {
    navigation.setParams(NO_FILTERS);
    setClearCount(clearCount + 1);
  };

  const pressProps = (order) =>
    choosing?.rowProps(order) ?? {
      onPress: () => navigation.navigate(ROUTES.Order, { id: order.id }),
    };

  const renderOrder = (order) =>
    isTable ? (
      <OrderTableRow order={order} {...pressProps(order)} />
    ) : (
      <OrderCard order={order} style={listStyles.card} {...pressProps(order)}>
        {mayAssign && <AssigneeLine order={order} />}
      </OrderCard>
    );

  const empty =
    Object.keys(filters).length > 0
      ? {
          icon: 'filter-off-outline',
          title: t('orders.list.noMatch'),
          action: { kind: 'outlined', label: t('orders.list.showAll'), onPress: clearFilters },
        }
      : {
          icon: 'clipboard-list-outline',
          title: t(mayAssign ? 'dashboard.empty' : 'orders.mine.empty'),
        };

  const frame = choosing?.frame ?? {
    title: t('common.screens.Orders'),
    ...(mayAssign && { actions: [start], mainAction: newOrderAction(navigation, t) }),
  };

  return (
    <Screen {...frame} wide={isTable} scroll={false}>
      <View style={[layoutStyles.column, isTable && layoutStyles.desk, listStyles.controls]}>
        <FilterBar
          key={clearCount}
          params={route.params ?? {}}
          filters={filters}
          problems={problems}
          people={people}
          isInline={isTable}
          onChange={(changes) => navigation.setParams(changes)}
        />
        {filters.view === 'low_stock' && !list.loading && !list.error && (
          <Notice
            text={t(list.items.length > 0 ? 'orders.list.lowStock' : 'orders.list.lowStockUnused')}
            action={{
              label: t('common.screens.Warehouse'),
              onPress: () => navigation.navigate(ROUTES.Warehouse, { low: true }),
            }}
          />
        )}
      </View>
      {isTable && list.items.length > 0 && <OrderTableHead isChoosing={Boolean(choosing)} />}
      <PagedList
        key={`${isTable} ${JSON.stringify({ ...filters, q: undefined })}`}
        wide={isTable}
        list={list}
        renderItem={renderOrder}
        empty={empty}
      />
    </Screen>
  );
};

export default OrdersScreen;
