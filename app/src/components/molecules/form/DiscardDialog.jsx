import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../ConfirmDialog';

const DiscardDialog = ({ onDiscard, onKeep }) => {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      danger
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
};

export default DiscardDialog;
