import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../../components/molecules/ConfirmDialog';
import useSession from '../../../hooks/useSession';
import useSyncStatus from '../../../hooks/useSyncStatus';

const SignOutDialog = ({ onClose }) => {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { waitingCount, attentionCount } = useSyncStatus();
  const count = waitingCount + attentionCount;
  return (
    <ConfirmDialog
      danger={count > 0}
      title={t('settings.signOut.title')}
      text={count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.allSent')}
      confirmLabel={t('common.signOut')}
      onConfirm={() => signOut()}
      onClose={onClose}
    />
  );
};

export default SignOutDialog;
