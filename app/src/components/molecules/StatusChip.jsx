import { useTranslation } from 'react-i18next';
import theme from '../../themes/theme';
import Chip from '../atoms/Chip';

const StatusChip = ({ status }) => {
  const { t } = useTranslation();
  return <Chip label={t(`common.status.${status}`)} color={theme.status[status].color} />;
};

export default StatusChip;
