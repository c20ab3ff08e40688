import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button';
import { ROUTES } from '../../../data/routes';

const NewOrderButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t('orders.new')}
      onPress={() => navigation.navigate(ROUTES.OrderEditor)}
    />
  );
};

export default NewOrderButton;
