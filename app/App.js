import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import './i18n';
import ErrorBoundary from './src/components/molecules/ErrorBoundary';
import ToastHost from './src/components/molecules/ToastHost';
import AppNavigation from './src/navigation/AppNavigation';
import StoreProvider from './src/store/StoreProvider';

const App = () => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="light" />
      <ErrorBoundary>
        <StoreProvider>
          <AppNavigation />
        </StoreProvider>
      </ErrorBoundary>
      <ToastHost />
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default App;
