import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isOpen } from '../../../../../../domain/orderStatus.js';
import { isProvider } from '../../../../../../domain/roles.js';
import Button from '../../../../components/atoms/Button';
import Flag from '../../../../components/atoms/Flag';
import Text from '../../../../components/atoms/Text';
import Section from '../../../../components/molecules/Section';
import SwitchRow from '../../../../components/molecules/SwitchRow';
import { useFormat } from '../../../../context/formatContext';
import layoutStyles from '../../../../styles/layoutStyles';
import { useOrderContext } from '../orderContext';

/** For a manager: who has the order, and whether it has reached their phone. */
const AssignmentSection = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { order, manager, isMine, openDialog } = useOrderContext();
  const { assignee } = order;
  const isWithSomeone = assignee && isOpen(order);
  // Until an order is started, the total bar has this button.
  const canReassignHere = isWithSomeone && (isMine || order.status === 'in_progress');

  return (
    <Section icon="account-hard-hat" title={t('work.assignment.title')}>
      <View style={layoutStyles.spread}>
        <View style={layoutStyles.shrink}>
          <Text bold>{assignee?.name ?? t('common.unassigned')}</Text>
          {assignee && (
            <Text variant="small" color="muted">
              {t(`common.role.${assignee.role}`)}
            </Text>
          )}
        </View>
        {canReassignHere && (
          <Button
            kind="outlined"
            icon="account-switch"
            label={t('work.actions.reassign')}
            onPress={() => openDialog('assign')}
          />
        )}
      </View>
      {isWithSomeone && assignee.active === false && (
        <Flag icon="account-off" color="warning" label={t('common.assigneeDeactivated')} />
      )}
      {isWithSomeone && !isMine && (
        <Flag
          icon={order.received_at ? 'cellphone-check' : 'cellphone-off'}
          color={order.received_at ? 'success' : 'warning'}
          label={
            order.received_at
              ? t('work.assignment.received', { when: format.instant(order.received_at) })
              : t('orders.notReceived')
          }
        />
      )}
      {isWithSomeone && isProvider(assignee) && (
        <SwitchRow
          label={t('orders.editor.partsAllowed')}
          value={order.parts_allowed}
          onChange={manager.allowParts.run}
        />
      )}
    </Section>
  );
};

export default AssignmentSection;
