import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../../domain/limits.js';
import { changePasswordSchema } from '../../../../../domain/schemas/accounts.js';
import Dialog from '../../../components/molecules/Dialog';
import DialogActions from '../../../components/molecules/DialogActions';
import Form from '../../../components/molecules/form/Form';
import FormSubmit from '../../../components/molecules/form/FormSubmit';
import FormText from '../../../components/molecules/form/FormText';
import { showToast } from '../../../helpers/toasts';
import { usePasswordChange } from '../../../hooks/useSettings';

const BLANK = { current_password: '', password: '' };

const PasswordDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const change = usePasswordChange();

  const submit = async (passwords) => {
    await change(passwords);
    showToast(t('settings.password.done'));
    onClose();
  };

  return (
    <Dialog title={t('settings.password.title')} dismissable={false} onClose={onClose}>
      <Form schema={changePasswordSchema} initialValues={BLANK} onSubmit={submit} guard={false}>
        <FormText
          name="current_password"
          label={t('settings.password.current')}
          autoComplete="current-password"
        />
        <FormText
          name="password"
          label={t('settings.password.new')}
          hint={t('settings.password.hint', { min: LIMITS.passwordMinLength })}
          autoComplete="new-password"
        />
        <DialogActions onCancel={onClose}>
          <FormSubmit quiet />
        </DialogActions>
      </Form>
    </Dialog>
  );
};

export default PasswordDialog;
