import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { searchText } from '../../../../../domain/search.js';
import PickerSheet from '../../../components/organisms/PickerSheet';
import WorkloadRow from '../../../components/organisms/WorkloadRow';
import { matching } from '../../../helpers/matching';
import useWorkload from '../../../hooks/useWorkload';

const SEARCH_FROM = 9;
const ROLE_ORDER = ['internal', 'external', 'manager'];

const byRoleThenName = (one, other) =>
  ROLE_ORDER.indexOf(one.role) - ROLE_ORDER.indexOf(other.role) ||
  one.name.localeCompare(other.name);

/** Everyone who can take an order, with how busy they are overall and on its due `date`. */
const AssigneePicker = ({ title, date, currentId, disabled, onPick, onClose }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const people = useWorkload(date);
  const inOrder = [...people.items].sort(byRoleThenName);
  const items = matching(inOrder, query, (person) => searchText([person.name]));

  return (
    <PickerSheet
      title={title}
      searchLabel={t('orders.assignee.search')}
      onSearch={people.items.length >= SEARCH_FROM ? setQuery : undefined}
      list={{ ...people, items }}
      renderItem={(person) => (
        <WorkloadRow
          right={null}
          person={person}
          date={date}
          selected={person.id === currentId}
          disabled={disabled}
          onPress={() => onPick(person)}
        />
      )}
      empty={{ icon: 'account-search', title: t('orders.assignee.noMatch') }}
      onClose={onClose}
    />
  );
};

export default AssigneePicker;
