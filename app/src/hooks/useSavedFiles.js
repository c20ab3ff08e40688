import { useMemo } from 'react';
import { listSavedFiles } from '../services/files/FileService';
import useSession from './useSession';

/** The files that were saved in the app because they could not be shared. */
const useSavedFiles = () => {
  const userId = useSession().user.id;
  return useMemo(() => listSavedFiles(userId), [userId]);
};

export default useSavedFiles;
