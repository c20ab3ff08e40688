import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { note, required } from '../../../../domain/schemas/fields.js';
import FormText from '../../components/molecules/form/FormText';
import FormDialog from '../../components/organisms/FormDialog';
import { readInviteLink } from '../../helpers/inviteLink';

const linkSchema = object({ link: required(note()) }).meta({
  rules: ({ link }) => !readInviteLink(link) && { link: { code: 'not_an_invite_link' } },
});

const InviteLinkDialog = ({ onInvite, onClose }) => {
  const { t } = useTranslation();
  const submit = ({ link }) => {
    onClose();
    onInvite(readInviteLink(link));
  };
  return (
    <FormDialog
      title={t('auth.paste.title')}
      schema={linkSchema}
      initialValues={{ link: '' }}
      submitLabel={t('auth.paste.submit')}
      guard={false}
      onSubmit={submit}
      onClose={onClose}
    >
      <FormText
        name="link"
        label={t('auth.paste.label')}
        hint={t('auth.paste.hint')}
        multiline
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormDialog>
  );
};

export default InviteLinkDialog;
