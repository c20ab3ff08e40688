import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../domain/limits.js';
import { acceptInviteSchema } from '../../../../domain/schemas/accounts.js';
import { email, name, required } from '../../../../domain/schemas/fields.js';
import Form from '../../components/molecules/form/Form';
import FormSubmit from '../../components/molecules/form/FormSubmit';
import FormText from '../../components/molecules/form/FormText';

const accountSchema = acceptInviteSchema.shape({
  name: required(name()),
  email: required(email()),
});

/** Only the link that founds the first company leaves the e-mail to be typed. */
const InviteForm = ({ token, invitee, onAccept }) => {
  const { t } = useTranslation();
  return (
    <Form
      schema={accountSchema}
      initialValues={{ token, name: invitee.name, email: invitee.email, password: '' }}
      onSubmit={onAccept}
      guard={false}
    >
      {({ submitForm }) => (
        <>
          <FormText name="name" label={t('auth.name')} autoComplete="name" autoCapitalize="words" />
          <FormText
            name="email"
            label={t('auth.email')}
            autoComplete="username"
            editable={!invitee.email}
          />
          <FormText
            name="password"
            label={t('auth.password')}
            hint={t('fieldProblems.too_short', { min: LIMITS.passwordMinLength })}
            autoComplete="new-password"
            enterKeyHint="go"
            onSubmitEditing={() => submitForm()}
          />
          <FormSubmit quiet label={t('auth.invite.submit')} />
        </>
      )}
    </Form>
  );
};

export default InviteForm;
