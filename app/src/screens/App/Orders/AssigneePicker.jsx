import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isManager, isProvider } from '../../../../../domain/roles.js';
import { matchesSearch, searchText, searchWords } from '../../../../../domain/search.js';
import Chip from '../../../components/atoms/Chip';
import Flag from '../../../components/atoms/Flag';
import Text from '../../../components/atoms/Text';
import ListRow from '../../../components/molecules/ListRow';
import PickerSheet from '../../../components/organisms/PickerSheet';
import { useFormat } from '../../../context/formatContext';
import { ROLE_ICONS } from '../../../data/icons';
import useWorkload from '../../../hooks/useWorkload';
import layoutStyles from '../../../styles/layoutStyles';

const SEARCH_FROM = 9;
const ROLE_ORDER = ['internal', 'external', 'manager'];

const byRoleThenName = (one, other) =>
  ROLE_ORDER.indexOf(one.role) - ROLE_ORDER.indexOf(other.role) ||
  one.name.localeCompare(other.name);

const PersonRow = ({ person, date, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow title={person.name} icon={ROLE_ICONS[person.role]} right={null} {...props}>
      <View style={layoutStyles.wrap}>
        {isProvider(person) && <Chip label={t('orders.assignee.provider')} />}
        {isManager(person) && <Chip label={t('common.role.manager')} color="muted" />}
        <Text variant="small" color="muted">
          {t('orders.assignee.open', { count: person.open })}
          {' · '}
          {t('orders.assignee.due', { count: person.due_on_date, date: format.day(date) })}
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

/** Everyone who can take an order, with how busy they are overall and on its due `date`. */
const AssigneePicker = ({ title, date, currentId, disabled, onPick, onClose, bottom }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const people = useWorkload(date);
  const words = searchWords(query);
  const items = people.items
    .filter((person) => matchesSearch(searchText([person.name]), words))
    .sort(byRoleThenName);

  return (
    <PickerSheet
      title={title}
      searchLabel={t('orders.assignee.search')}
      onSearch={people.items.length >= SEARCH_FROM ? setQuery : undefined}
      list={{ ...people, items }}
      renderItem={(person) => (
        <PersonRow
          person={person}
          date={date}
          selected={person.id === currentId}
          disabled={disabled}
          onPress={() => onPick(person)}
        />
      )}
      empty={{ icon: 'account-search', title: t('orders.assignee.noMatch') }}
      bottom={bottom}
      onClose={onClose}
    />
  );
};

export default AssigneePicker;
