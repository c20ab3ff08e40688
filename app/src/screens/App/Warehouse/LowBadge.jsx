import { useTranslation } from 'react-i18next';
import Chip from '../../../components/atoms/Chip';

const LowBadge = ({ item }) => {
  const { t } = useTranslation();
  return item.low && <Chip icon="alert" color="warning" label={t('warehouse.low')} />;
};

export default LowBadge;
