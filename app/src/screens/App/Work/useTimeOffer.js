import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ROUTES } from '../../../data/routes';
import useSession from '../../../hooks/useSession';

/** For the technician who completed an order: a button's props, for a time entry filled in from it. */
const useTimeOffer = (order) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const isOwnWork = order?.status === 'completed' && order.assignee_id === user?.id;
  if (!isOwnWork || user.role !== 'internal') return undefined;
  return {
    icon: 'clock-plus-outline',
    label: t('work.actions.logTime'),
    onPress: () => navigation.navigate(ROUTES.TimeEntryEditor, { orderId: order.id }),
  };
};

export default useTimeOffer;
