import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../../domain/limits.js';
import { changePasswordSchema } from '../../../../../domain/schemas/accounts.js';
import FormText from '../../../components/molecules/form/FormText';
import FormDialog from '../../../components/organisms/FormDialog';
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
    <FormDialog
      title={t('settings.password.title')}
      schema={changePasswordSchema}
      initialValues={BLANK}
      onSubmit={submit}
      onClose={onClose}
    >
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
    </FormDialog>
  );
};

export default PasswordDialog;
