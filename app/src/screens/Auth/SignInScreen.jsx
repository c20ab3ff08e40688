import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loginSchema } from '../../../../domain/schemas/accounts.js';
import { name, required } from '../../../../domain/schemas/fields.js';
import Button from '../../components/atoms/Button';
import Text from '../../components/atoms/Text';
import Form from '../../components/molecules/form/Form';
import FormSubmit from '../../components/molecules/form/FormSubmit';
import FormText from '../../components/molecules/form/FormText';
import Notice from '../../components/molecules/Notice';
import { ROUTES } from '../../data/routes';
import { problemText } from '../../helpers/problemText';
import useSession from '../../hooks/useSession';
import AuthFrame from './AuthFrame';
import InviteLinkDialog from './InviteLinkDialog';

const loginWithServerSchema = loginSchema.shape({ server: required(name()) });

// These stay on the screen, where a toast would be gone before it was understood.
const REFUSALS = ['wrong_login', 'too_many_attempts', 'deactivated'];

const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { server, canChooseServer, signOutReason, signIn } = useSession();
  const [refusal, setRefusal] = useState(signOutReason);
  const [isPasting, setPasting] = useState(false);
  const passwordInput = useRef(null);

  const submit = async (credentials) => {
    setRefusal(null);
    try {
      await signIn(credentials);
    } catch (error) {
      if (!REFUSALS.includes(error.code)) throw error;
      setRefusal(error);
    }
  };

  return (
    <AuthFrame title={t('auth.signIn.title')}>
      <Form
        schema={canChooseServer ? loginWithServerSchema : loginSchema}
        initialValues={{ server, email: '', password: '' }}
        onSubmit={submit}
        guard={false}
      >
        {({ submitForm }) => (
          <>
            {canChooseServer && (
              <FormText
                name="server"
                label={t('auth.server')}
                placeholder="service.example.com"
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
              />
            )}
            <FormText
              name="email"
              label={t('auth.email')}
              autoComplete="username"
              enterKeyHint="next"
              onSubmitEditing={() => passwordInput.current.focus()}
            />
            <FormText
              ref={passwordInput}
              name="password"
              label={t('auth.password')}
              autoComplete="current-password"
              enterKeyHint="go"
              onSubmitEditing={() => submitForm()}
            />
            {refusal && <Notice kind="danger" text={problemText(refusal)} />}
            <FormSubmit quiet label={t('auth.signIn.submit')} />
          </>
        )}
      </Form>
      {canChooseServer && (
        <Button
          kind="outlined"
          icon="link-variant"
          label={t('auth.paste.open')}
          onPress={() => setPasting(true)}
        />
      )}
      <Text variant="small" color="muted" center>
        {t('auth.signIn.forgotten')}
      </Text>
      {isPasting && (
        <InviteLinkDialog
          onInvite={(invite) => navigation.navigate(ROUTES.AcceptInvite, invite)}
          onClose={() => setPasting(false)}
        />
      )}
    </AuthFrame>
  );
};

export default SignInScreen;
