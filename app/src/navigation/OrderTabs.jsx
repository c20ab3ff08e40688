import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../domain/orderStatus.js';
import TabBar from '../components/molecules/TabBar';
import { ORDER_TABS } from '../data/orderTabs';
import { useFromOrder, useOrderContext } from '../screens/App/Work/orderContext';
import OrderScreen from '../screens/App/Work/OrderScreen';
import PartsTab from '../screens/App/Work/tabs/PartsTab';
import ServicesTab from '../screens/App/Work/tabs/ServicesTab';
import SummaryTab from '../screens/App/Work/tabs/SummaryTab';
import TravelTab from '../screens/App/Work/tabs/TravelTab';
import TotalBar from '../screens/App/Work/TotalBar';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = {
  parts: PartsTab,
  services: ServicesTab,
  travel: TravelTab,
  summary: SummaryTab,
};

/** Each tab has an address of its own, such as `order/<id>/parts`. */
export const ORDER_PATH = {
  path: 'order/:id',
  screens: Object.fromEntries(Object.keys(TAB_SCREENS).map((name) => [name, name])),
};

const OrderTabBar = ({ state, navigation }) => {
  const { t } = useTranslation();
  const counts = useFromOrder((order) => state.routes.map(({ name }) => order[name]?.length));
  const tabs = state.routes.map(({ name }, index) => ({
    label: t(`work.tabs.${name}`),
    icon: ORDER_TABS[name].icon,
    count: counts[index],
    isCurrent: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} />;
};

const renderFoot = (props) => (
  <>
    <TotalBar />
    <OrderTabBar {...props} />
  </>
);

// Apart from the order, so that a change to it does not render the whole navigator again.
const Navigator = memo(function Navigator({ firstTab, title }) {
  return (
    <Tabs.Navigator
      initialRouteName={firstTab}
      backBehavior="none"
      tabBar={renderFoot}
      screenOptions={{ headerShown: false, title }}
    >
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
});

/** Whoever has the work to do starts on Parts, and everyone else on Summary. */
const TabNavigator = () => {
  const { order, isMine } = useOrderContext();
  return (
    <Navigator firstTab={isMine && isOpen(order) ? 'parts' : 'summary'} title={order.number} />
  );
};

const OrderTabs = ({ route }) => (
  <OrderScreen key={route.params.id} id={route.params.id}>
    <TabNavigator />
  </OrderScreen>
);

export default OrderTabs;
