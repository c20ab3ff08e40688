import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { isManager } from '../../../domain/roles.js';
import { ROUTES } from '../data/routes';
import useSession from '../hooks/useSession';
import AcceptInviteScreen from '../screens/Auth/AcceptInviteScreen';
import CompanySetupScreen from '../screens/Auth/CompanySetupScreen';
import SignInScreen from '../screens/Auth/SignInScreen';
import MainDrawer from './MainDrawer';

const Stack = createNativeStackNavigator();

const entrance = ({ user, company }) => {
  if (!user) return { name: ROUTES.SignIn, component: SignInScreen };
  if (isManager(user) && !company.set_up) {
    return { name: ROUTES.CompanySetup, component: CompanySetupScreen };
  }
  return { name: ROUTES.Main, component: MainDrawer };
};

/** A link that is opened before signing in is followed afterwards. */
const SignInGate = () => {
  const session = useSession();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      <Stack.Group navigationKey={session.user?.id ?? 'nobody'}>
        <Stack.Screen {...entrance(session)} />
        <Stack.Screen name={ROUTES.AcceptInvite} component={AcceptInviteScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
};

export default SignInGate;
