import { useNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import Button from '../components/atoms/Button';
import TapShield from '../components/atoms/TapShield';
import ErrorBoundary from '../components/molecules/ErrorBoundary';
import { menuEntry } from '../data/menu';
import useSession from '../hooks/useSession';
import { menuFor, screensFor } from './access';

const Stack = createNativeStackNavigator();

// Each visit from the menu stays in the stack, so that Back retraces it. Only the latest stay mounted.
const MOUNTED_MENU_SCREENS = 3;

const Page = ({ route, navigation, children }) => {
  const { t } = useTranslation();
  const isBuried = useNavigationState(({ routes }) =>
    routes
      .filter(({ name }) => menuEntry(name))
      .slice(0, -MOUNTED_MENU_SCREENS)
      .some(({ key }) => key === route.key),
  );
  const wayOut = navigation.canGoBack() && (
    <Button kind="text" label={t('common.back')} onPress={() => navigation.goBack()} />
  );
  return (
    !isBuried && (
      <ErrorBoundary wayOut={wayOut}>
        {children}
        {!menuEntry(route.name) && <TapShield />}
      </ErrorBoundary>
    )
  );
};

/** A reload or a link opens a detail screen on its own, so the role's home is put beneath it. */
const withHomeBeneath = (home) => (router) => ({
  getRehydratedState: (state, options) => {
    const known = state.routes.filter(({ name }) => options.routeNames.includes(name));
    const needsHome = state.stale !== false && known.length > 0 && !menuEntry(known[0].name);
    return router.getRehydratedState(
      needsHome ? { routes: [{ name: home }, ...known] } : state,
      options,
    );
  },
});

const PageStack = () => {
  const { user } = useSession();
  if (!user) return null;
  const home = menuFor(user.role)[0].name;
  return (
    <Stack.Navigator
      initialRouteName={home}
      UNSTABLE_router={withHomeBeneath(home)}
      screenLayout={(props) => <Page {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: menuEntry(route.name) ? 'none' : 'default',
      })}
    >
      {screensFor(user.role).map(({ name, component, options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
};

export default PageStack;
