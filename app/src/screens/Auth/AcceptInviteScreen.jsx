import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import Button from '../../components/atoms/Button';
import Text from '../../components/atoms/Text';
import Loaded from '../../components/molecules/Loaded';
import Notice from '../../components/molecules/Notice';
import { appInviteLink } from '../../helpers/inviteLink';
import { problemText } from '../../helpers/problemText';
import useInvite from '../../hooks/useInvite';
import useSession from '../../hooks/useSession';
import AuthFrame from './AuthFrame';
import InviteForm from './InviteForm';

const DEAD_LINK_CODES = ['invalid_invite', 'invalid_input'];

const AcceptInviteScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const session = useSession();
  const { token } = route.params ?? {};
  const server = (session.canChooseServer && route.params?.server) || session.server;
  const invite = useInvite({ server, token });
  const company = invite.data?.company_name;

  const leave = () => navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
  const accept = async (account) => {
    const user = await session.acceptInvite({ ...account, server });
    // For anyone else, the sign-in gate moves on by itself.
    if (user.id === session.user?.id) leave();
  };

  return (
    <AuthFrame
      title={company ? t('auth.invite.join', { company }) : t('auth.invite.title')}
      text={invite.data && t(company ? 'auth.invite.text' : 'auth.invite.foundingText')}
    >
      {DEAD_LINK_CODES.includes(invite.error?.code) ? (
        <Notice
          kind="danger"
          text={problemText(
            invite.error.fields?.server ? invite.error : { code: 'invalid_invite' },
          )}
        />
      ) : (
        <Loaded query={invite}>
          {(invitee) => <InviteForm token={token} invitee={invitee} onAccept={accept} />}
        </Loaded>
      )}
      {invite.data && session.canChooseServer && (
        <Text variant="small" color="muted" center>
          {t('auth.invite.server', { server })}
        </Text>
      )}
      {invite.data && !session.canChooseServer && (
        <Button
          kind="outlined"
          icon="cellphone"
          label={t('auth.invite.openApp')}
          onPress={() =>
            Linking.openURL(appInviteLink({ server, token, email: invite.data.email }), '_self')
          }
        />
      )}
      <Button
        kind="text"
        label={t(session.user ? 'common.back' : 'auth.invite.toSignIn')}
        onPress={leave}
      />
    </AuthFrame>
  );
};

export default AcceptInviteScreen;
