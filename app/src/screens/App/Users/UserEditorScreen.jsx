import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isProvider } from '../../../../../domain/roles.js';
import { newUserSchema } from '../../../../../domain/schemas/accounts.js';
import FormChoice from '../../../components/molecules/form/FormChoice';
import FormText from '../../../components/molecules/form/FormText';
import Section from '../../../components/molecules/Section';
import RecordEditor from '../../../components/organisms/RecordEditor';
import { useFormat } from '../../../context/formatContext';
import { ROLE_ICONS } from '../../../data/icons';
import { blameField } from '../../../helpers/refusedField';
import useSession from '../../../hooks/useSession';
import { useUser } from '../../../hooks/useUsers';
import ShareLinkDialog from './ShareLinkDialog';

const BLANK = { name: '', email: '', role: 'internal', hourly_rate: '' };
const ROLES_BY_FREQUENCY = ['internal', 'external', 'manager'];

const UserFields = () => {
  const { t } = useTranslation();
  const { currency } = useFormat();
  const { values, initialValues } = useFormikContext();
  const hasRate = !isProvider(values) || Boolean(values.hourly_rate || initialValues.hourly_rate);
  const roles = ROLES_BY_FREQUENCY.map((role) => ({
    value: role,
    label: t(`common.role.${role}`),
    icon: ROLE_ICONS[role],
  }));
  return (
    <Section icon="account" title={t('users.user')}>
      <FormText name="name" label={t('users.name')} autoCapitalize="words" />
      <FormText name="email" label={t('auth.email')} />
      <FormChoice
        name="role"
        label={t('users.role')}
        hint={t(`users.roleHint.${values.role}`)}
        options={roles}
      />
      {hasRate && (
        <FormText
          name="hourly_rate"
          label={t('users.hourlyRate')}
          hint={t('users.hourlyRateHint')}
          suffix={currency}
        />
      )}
    </Section>
  );
};

const UserEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { company } = useSession();
  const record = useUser(route.params?.id);
  const [invited, setInvited] = useState(null);

  const save = (fields) =>
    record
      .save(fields)
      .catch(blameField('email_in_use', 'email'))
      .catch(blameField('last_manager', 'role'));

  return (
    <RecordEditor
      title={t(record.isNew ? 'users.invite' : 'users.edit')}
      record={record}
      schema={newUserSchema}
      blank={BLANK}
      submitLabel={t(record.isNew ? 'users.createInvite' : 'common.save')}
      save={save}
      onCreated={setInvited}
    >
      <UserFields />
      {invited && (
        <ShareLinkDialog person={invited} company={company} onClose={() => navigation.goBack()} />
      )}
    </RecordEditor>
  );
};

export default UserEditorScreen;
