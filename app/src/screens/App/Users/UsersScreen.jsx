import { useTranslation } from 'react-i18next';
import Flag from '../../../components/atoms/Flag';
import ListRow from '../../../components/molecules/ListRow';
import DirectoryScreen from '../../../components/organisms/DirectoryScreen';
import { ROLE_ICONS } from '../../../data/icons';
import { ROUTES } from '../../../data/routes';
import { activeViews, noneDeactivated } from '../../../helpers/directoryViews';
import { useUsers } from '../../../hooks/useUsers';

const UserRow = ({ person, onPress }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={ROLE_ICONS[person.role]}
      title={person.name}
      subtitle={`${t(`common.role.${person.role}`)} · ${person.email}`}
      onPress={onPress}
    >
      {person.active && !person.has_password && (
        <Flag icon="email-fast-outline" color="warning" label={t('users.notJoined')} />
      )}
    </ListRow>
  );
};

const UsersScreen = ({ navigation: { navigate } }) => {
  const { t } = useTranslation();
  const { list, isSearching, setQuery, active, setActive } = useUsers();
  return (
    <DirectoryScreen
      title={t('common.screens.Users')}
      search={{
        label: t('users.search'),
        onSearch: setQuery,
        isActive: isSearching,
        debounced: true,
      }}
      views={activeViews(t, active, setActive)}
      list={list}
      renderItem={(person) => (
        <UserRow person={person} onPress={() => navigate(ROUTES.User, { id: person.id })} />
      )}
      empty={noneDeactivated(t)}
      create={{ label: t('users.invite'), onPress: () => navigate(ROUTES.UserEditor) }}
    />
  );
};

export default UsersScreen;
