import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button';
import Section from '../../../components/molecules/Section';
import OrderCard from '../../../components/organisms/OrderCard';
import { ROUTES } from '../../../data/routes';
import AssigneeLine from '../Orders/AssigneeLine';

/** The first `orders` of a `view` that holds `count` in all. */
const OrderPreview = ({ view, title, icon, count, orders }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={title} icon={icon}>
      {orders.map((order) => (
        <OrderCard
          key={order.id}
          order={order}
          onPress={() => navigation.navigate(ROUTES.Order, { id: order.id })}
        >
          <AssigneeLine order={order} />
        </OrderCard>
      ))}
      {count > orders.length && (
        <Button
          kind="text"
          label={t('dashboard.seeAll', { total: count })}
          onPress={() => navigation.navigate(ROUTES.Orders, { view })}
        />
      )}
    </Section>
  );
};

export default OrderPreview;
