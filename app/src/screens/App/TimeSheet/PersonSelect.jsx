import { useTranslation } from 'react-i18next';
import { isProvider } from '../../../../../domain/roles.js';
import Select from '../../../components/molecules/Select';
import useSession from '../../../hooks/useSession';
import { usePeople } from '../../../hooks/useUsers';

/** Lets a manager choose among those who keep a time sheet. People who have left come last. */
const PersonSelect = (props) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const people = usePeople();
  const options = (people.length > 0 ? people : [user])
    .filter((person) => !isProvider(person))
    .sort((one, other) => other.active - one.active)
    .map(({ id, name, active }) => ({
      value: id,
      label: active ? name : `${name} (${t('common.activation.state')})`,
    }));
  return <Select label={t('timeSheet.person')} options={options} {...props} />;
};

export default PersonSelect;
