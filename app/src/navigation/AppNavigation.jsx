import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { localeFor } from '../../i18n';
import Underlay from '../components/atoms/Underlay';
import { FormatContext } from '../context/formatContext';
import { createFormat } from '../helpers/format';
import useLanguage from '../hooks/useLanguage';
import useSession from '../hooks/useSession';
import fontFiles from '../themes/fontFiles';
import { navigationTheme, paperTheme } from '../themes/libraryThemes';
import linking from './linking';
import SignInGate from './SignInGate';

preventAutoHideAsync();

const AppNavigation = () => {
  const { t, i18n } = useTranslation();
  const { ready, company } = useSession();
  const [hasFonts, fontError] = useFonts(fontFiles);
  const { choice } = useLanguage();
  const { language } = i18n;
  const currency = company?.currency;
  const timeZone = company?.time_zone ?? 'UTC';
  const format = useMemo(
    () => createFormat({ locale: localeFor(language), currency, timeZone, t }),
    [language, currency, timeZone, t],
  );

  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);

  if (!ready || choice === null || !(hasFonts || fontError)) return null;

  const pageTitle = (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · ');
  return (
    <FormatContext value={format}>
      <PaperProvider theme={paperTheme}>
        <Underlay>
          <NavigationContainer
            theme={navigationTheme}
            linking={linking}
            documentTitle={{ formatter: pageTitle }}
            onReady={hideSplash}
          >
            <SignInGate />
          </NavigationContainer>
        </Underlay>
      </PaperProvider>
    </FormatContext>
  );
};

export default AppNavigation;
