import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Flag from '../../../components/atoms/Flag';
import Text from '../../../components/atoms/Text';
import Screen from '../../../components/molecules/Screen';
import SearchBox from '../../../components/molecules/SearchBox';
import OrderCard from '../../../components/organisms/OrderCard';
import PagedList from '../../../components/organisms/PagedList';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { dayPlan } from '../../../helpers/dayPlan';
import useMyOrders from '../../../hooks/useMyOrders';
import useToday from '../../../hooks/useToday';
import layoutStyles from '../../../styles/layoutStyles';
import listStyles from '../../../styles/listStyles';
import theme from '../../../themes/theme';

const GroupHeading = ({ group }) => {
  const { t } = useTranslation();
  return (
    <View style={[layoutStyles.row, styles.heading]}>
      <Text role="heading" aria-level={2} bold color="primary">
        {t(`orders.day.${group.name}`, { count: group.orders.length })}
      </Text>
      <View style={styles.rule} />
    </View>
  );
};

const DayCard = memo(function DayCard({ order, navigation }) {
  const { t } = useTranslation();
  const open = () => navigation.navigate(ROUTES.Order, { id: order.id });
  return (
    <OrderCard order={order} onPress={open} style={listStyles.card}>
      {order.finish && <Flag icon="draw-pen" color="warning" label={t('sync.signed')} />}
      {order.unsentCount > 0 && (
        <Flag
          icon="cloud-upload-outline"
          bold={false}
          label={t('orders.mine.unsent', { count: order.unsentCount })}
        />
      )}
    </OrderCard>
  );
});

const MyOrdersScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const [query, setQuery] = useState('');
  const { orders, ...state } = useMyOrders(query);
  const items = useMemo(
    () => dayPlan(orders, today).flatMap((group) => [{ id: group.name, group }, ...group.orders]),
    [orders, today],
  );
  const empty = query
    ? { icon: 'magnify', title: t('orders.list.noMatch'), text: t('orders.mine.noMatchText') }
    : { icon: 'check-all', title: t('orders.mine.empty'), text: t('orders.mine.emptyText') };

  return (
    <Screen title={t('common.screens.MyOrders')} subtitle={format.day(today)} scroll={false}>
      {(orders.length > 0 || query !== '') && (
        <View style={[layoutStyles.column, listStyles.controls]}>
          <SearchBox label={t('orders.list.search')} onSearch={setQuery} />
        </View>
      )}
      <PagedList
        list={{ ...state, items }}
        getItemType={(item) => (item.group ? 'heading' : 'order')}
        renderItem={(item) =>
          item.group ? (
            <GroupHeading group={item.group} />
          ) : (
            <DayCard order={item} navigation={navigation} />
          )
        }
        empty={empty}
      />
    </Screen>
  );
};

const { space } = theme;

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  rule: { flex: 1, height: 1, backgroundColor: theme.colors.divider },
});

export default MyOrdersScreen;
