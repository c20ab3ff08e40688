import { useEffect } from 'react';
import { Platform } from 'react-native';

const warn = (event) => event.preventDefault();

/** Has a browser ask before its tab is closed or reloaded. */
const useUnloadWarning = (isNeeded) =>
  useEffect(() => {
    if (!isNeeded || Platform.OS !== 'web') return undefined;
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [isNeeded]);

export default useUnloadWarning;
