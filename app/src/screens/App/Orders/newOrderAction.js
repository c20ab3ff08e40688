import { ROUTES } from '../../../data/routes';

const newOrderAction = (navigation, t) => ({
  icon: 'plus',
  label: t('orders.new'),
  onPress: () => navigation.navigate(ROUTES.OrderEditor),
});

export default newOrderAction;
