import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import './i18n';
import GestureRoot from './src/components/atoms/GestureRoot';
import ErrorBoundary from './src/components/molecules/ErrorBoundary';
import ToastHost from './src/components/molecules/ToastHost';
import AppNavigation from './src/navigation/AppNavigation';
import StoreProvider from './src/store/StoreProvider';
import layoutStyles from './src/styles/layoutStyles';

const App = () => (
  <GestureRoot style={layoutStyles.fill}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <ErrorBoundary onError={hideSplash}>
        <StoreProvider>
          <AppNavigation />
        </StoreProvider>
      </ErrorBoundary>
      <ToastHost />
    </SafeAreaProvider>
  </GestureRoot>
);

export default App;
