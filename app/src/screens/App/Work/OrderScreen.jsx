import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isOpen } from '../../../../../domain/orderStatus.js';
import { isManager } from '../../../../../domain/roles.js';
import Screen from '../../../components/molecules/Screen';
import ScrollBody from '../../../components/molecules/ScrollBody';
import { ROUTES } from '../../../data/routes';
import { openLink, phoneLink } from '../../../helpers/openLink';
import useManagerActions from '../../../hooks/useManagerActions';
import useOrder from '../../../hooks/useOrder';
import useSession from '../../../hooks/useSession';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';
import JobDetails from './details/JobDetails';
import MissingOrder from './MissingOrder';
import { OrderContext, withoutLines } from './orderContext';
import OrderDialogs from './OrderDialogs';

const SIDE_PANEL_FROM = 1180;

/** The frame around an order's tabs, which are its `children`. */
const OrderScreen = ({ id, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const work = useOrder(id, withoutLines);
  const managerActions = useManagerActions(id);
  const hasSidePanel = useWindowDimensions().width >= SIDE_PANEL_FROM;
  const [dialog, openDialog] = useState(null);
  const { order } = work;

  if (!order || !user) {
    return (
      <Screen title={t('work.order')}>
        <MissingOrder id={id} error={work.error} onRetry={work.refresh} />
      </Screen>
    );
  }

  const manager = isManager(user) ? managerActions : null;
  const isMine = order.assignee_id === user.id;
  const actions = [
    Boolean(order.customer.phone) && {
      icon: 'phone',
      label: t('work.job.call', { name: order.customer.name }),
      onPress: () => openLink(phoneLink(order.customer.phone)),
    },
    isOpen(order) &&
      manager && {
        icon: 'pencil',
        label: t('work.actions.edit'),
        onPress: () => navigation.navigate(ROUTES.OrderEditor, { id }),
      },
  ];

  return (
    <OrderContext value={{ ...work, user, isMine, manager, hasSidePanel, openDialog }}>
      <Screen
        title={order.number}
        subtitle={order.customer.name}
        actions={actions}
        scroll={false}
        hasTabBar
      >
        <View style={styles.columns}>
          <View style={layoutStyles.fill}>{children}</View>
          {hasSidePanel && (
            <View style={styles.sidePanel}>
              <ScrollBody>
                <JobDetails />
              </ScrollBody>
            </View>
          )}
        </View>
        <OrderDialogs name={dialog} onClose={() => openDialog(null)} />
      </Screen>
    </OrderContext>
  );
};

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  sidePanel: {
    width: '40%',
    maxWidth: theme.widths.sheet,
    borderLeftWidth: 1,
    borderLeftColor: theme.colors.divider,
  },
});

export default OrderScreen;
