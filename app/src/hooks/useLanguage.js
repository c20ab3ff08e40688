import AsyncStorage from '@react-native-async-storage/async-storage';
import { changeLanguage } from 'i18next';
import { useEffect, useState } from 'react';
import { deviceLanguage } from '../../i18n';

const KEY = 'language';

const speak = (choice) => changeLanguage(choice || deviceLanguage());

/** The language chosen on this device, where `''` follows the device's own. It is null until read. */
const useLanguage = () => {
  const [choice, setChoice] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(KEY)
      .catch(() => null)
      .then((stored) => {
        speak(stored);
        setChoice(stored ?? '');
      });
  }, []);

  const choose = (language) => {
    speak(language);
    setChoice(language);
    return AsyncStorage.setItem(KEY, language);
  };

  return { choice, choose };
};

export default useLanguage;
