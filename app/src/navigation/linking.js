import { Platform } from 'react-native';
import { ROUTES } from '../data/routes';
import { SCREENS } from './screens';

const paths = Object.fromEntries(SCREENS.map(({ name, path }) => [name, path]));

/** Each screen's address in a browser, under `/app/`, and on a phone under the app's own scheme. */
const linking = {
  prefixes: ['boilerservice://'],
  config: {
    path: Platform.select({ web: 'app' }),
    screens: {
      [ROUTES.SignIn]: 'sign-in',
      [ROUTES.AcceptInvite]: 'invite',
      [ROUTES.CompanySetup]: 'setup',
      [ROUTES.Main]: { screens: { [ROUTES.Pages]: { screens: paths } } },
    },
  },
};

export default linking;
