import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button';
import { ROUTES } from '../../../data/routes';
import useSession from '../../../hooks/useSession';

/** Offers the technician who completed an order a time entry filled in from it. */
const LogTimeButton = ({ order, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const isOwnWork = order?.status === 'completed' && order.assignee_id === user?.id;
  if (!isOwnWork || user.role !== 'internal') return null;
  return (
    <Button
      kind="outlined"
      icon="clock-plus-outline"
      label={t('work.actions.logTime')}
      onPress={() => navigation.navigate(ROUTES.TimeEntryEditor, { orderId: order.id })}
      style={style}
    />
  );
};

export default LogTimeButton;
