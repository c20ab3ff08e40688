import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isManager, isProvider } from '../../../../domain/roles.js';
import { useFormat } from '../../context/formatContext';
import { ROLE_ICONS } from '../../data/icons';
import layoutStyles from '../../styles/layoutStyles';
import Chip from '../atoms/Chip';
import Flag from '../atoms/Flag';
import Text from '../atoms/Text';
import ListRow from '../molecules/ListRow';

/** A person with their open and urgent orders, and those due on `date`. */
const WorkloadRow = ({ person, date, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const due = t(date === format.today() ? 'orders.assignee.dueToday' : 'orders.assignee.due', {
    count: person.due_on_date,
    date: format.day(date),
  });
  return (
    <ListRow title={person.name} icon={ROLE_ICONS[person.role]} {...props}>
      <View style={[layoutStyles.wrap, styles.tight]}>
        {isProvider(person) && <Chip label={t('orders.assignee.provider')} />}
        {isManager(person) && <Chip label={t('common.role.manager')} color="muted" />}
        <Text variant="small" color="muted" style={layoutStyles.shrink}>
          {`${t('orders.assignee.open', { count: person.open })} · ${due}`}
        </Text>
        {person.urgent > 0 && (
          <Flag
            icon="flag"
            color="warning"
            label={t('orders.assignee.urgent', { count: person.urgent })}
          />
        )}
      </View>
    </ListRow>
  );
};

const styles = StyleSheet.create({ tight: { rowGap: 0 } });

export default WorkloadRow;
