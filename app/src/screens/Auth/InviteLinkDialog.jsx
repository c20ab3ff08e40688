import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { note, required } from '../../../../domain/schemas/fields.js';
import Dialog from '../../components/molecules/Dialog';
import DialogActions from '../../components/molecules/DialogActions';
import Form from '../../components/molecules/form/Form';
import FormSubmit from '../../components/molecules/form/FormSubmit';
import FormText from '../../components/molecules/form/FormText';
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
    <Dialog title={t('auth.paste.title')} onClose={onClose}>
      <Form schema={linkSchema} initialValues={{ link: '' }} onSubmit={submit} guard={false}>
        <FormText
          name="link"
          label={t('auth.paste.label')}
          hint={t('auth.paste.hint')}
          multiline
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
        />
        <DialogActions onCancel={onClose}>
          <FormSubmit quiet label={t('auth.paste.submit')} />
        </DialogActions>
      </Form>
    </Dialog>
  );
};

export default InviteLinkDialog;
