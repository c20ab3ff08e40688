import { useEffect } from 'react';
import loadInkCanvas from '../components/organisms/SignaturePad/loadInkCanvas';
import useSyncStatus from '../hooks/useSyncStatus';

/** Fetches the signature pad while there is a signal, so that an open tab can sign in a cellar. */
const useSignaturePreload = () => {
  const isOnline = useSyncStatus((status) => status.isOnline);
  useEffect(() => {
    // The pad itself reports a failure, and tries again.
    if (isOnline) loadInkCanvas().catch(() => {});
  }, [isOnline]);
};

export default useSignaturePreload;
