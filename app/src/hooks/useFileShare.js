import { useTranslation } from 'react-i18next';
import { showToast } from '../helpers/toasts';
import { shareFile } from '../services/files/FileService';
import useSession from './useSession';

/** Gives `share({ name, mimeType, content })`, which says so if the file was saved instead. */
const useFileShare = () => {
  const { t } = useTranslation();
  const { user } = useSession();
  return async (file) => {
    try {
      const outcome = await shareFile(file, user.id);
      if (outcome !== 'shared') showToast(t(`work.files.${outcome}`, { name: file.name }));
    } catch {
      showToast(t('work.files.notSaved', { name: file.name }), { kind: 'error' });
    }
  };
};

export default useFileShare;
