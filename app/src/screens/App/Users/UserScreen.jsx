import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isProvider } from '../../../../../domain/roles.js';
import Button from '../../../components/atoms/Button';
import FieldRow from '../../../components/molecules/FieldRow';
import Loaded from '../../../components/molecules/Loaded';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import ValueRow from '../../../components/molecules/ValueRow';
import ActivationButton from '../../../components/organisms/ActivationButton';
import { useFormat } from '../../../context/formatContext';
import { ROLE_ICONS } from '../../../data/icons';
import { ROUTES } from '../../../data/routes';
import useSession from '../../../hooks/useSession';
import { useNewLink, useUser } from '../../../hooks/useUsers';
import OpenOrders from './OpenOrders';
import ShareLinkDialog from './ShareLinkDialog';

const stateOf = (person) => {
  if (!person.active) return 'common.activation.state';
  return person.has_password ? 'users.joined' : 'users.notJoined';
};

const NewLinkButton = ({ person }) => {
  const { t } = useTranslation();
  const { company } = useSession();
  const { run, running } = useNewLink(person.id);
  const [linked, setLinked] = useState(null);
  return (
    <>
      <Button
        kind="outlined"
        icon="link-variant"
        label={t(person.has_password ? 'users.newPasswordLink' : 'users.newInviteLink')}
        loading={running}
        onPress={async () => setLinked((await run()).data)}
      />
      {linked && (
        <ShareLinkDialog person={linked} company={company} onClose={() => setLinked(null)} />
      )}
    </>
  );
};

const UserScreen = ({ navigation: { navigate }, route: { params } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = params;
  const record = useUser(id);
  const edit = {
    icon: 'pencil',
    label: t('users.edit'),
    onPress: () => navigate(ROUTES.UserEditor, { id }),
  };

  return (
    <Screen title={t('users.user')} actions={[record.data && edit]} onRefresh={record.refresh}>
      <Loaded query={record}>
        {(person) => (
          <>
            <Section icon={ROLE_ICONS[person.role]} title={person.name}>
              <ValueRow label={t('auth.email')} value={person.email} />
              <ValueRow label={t('users.role')} value={t(`common.role.${person.role}`)} />
              {!isProvider(person) && (
                <ValueRow
                  label={t('users.hourlyRate')}
                  value={person.hourly_rate && format.money(person.hourly_rate)}
                />
              )}
              <ValueRow label={t('users.account')} value={t(stateOf(person))} />
              <FieldRow>
                {person.active && <NewLinkButton person={person} />}
                {!isProvider(person) && (
                  <Button
                    kind="outlined"
                    icon="clock-time-four-outline"
                    label={t('common.screens.TimeSheet')}
                    onPress={() => navigate(ROUTES.TimeSheet, { userId: id })}
                  />
                )}
              </FieldRow>
              <ActivationButton
                name={person.name}
                active={person.active}
                consequence={t('users.deactivation')}
                onSave={record.save}
              />
            </Section>
            <OpenOrders
              person={person}
              onOpen={(order) => navigate(ROUTES.Order, { id: order.id })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default UserScreen;
