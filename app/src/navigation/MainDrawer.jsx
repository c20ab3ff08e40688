import { createDrawerNavigator } from '@react-navigation/drawer';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FrameContext } from '../context/frameContext';
import { ROUTES } from '../data/routes';
import useWeekPreload from '../hooks/useWeekPreload';
import SyncBanner from '../screens/App/Sync/SyncBanner';
import theme from '../themes/theme';
import MainMenu from './MainMenu';
import PageStack from './PageStack';
import useSignaturePreload from './useSignaturePreload';

const Drawer = createDrawerNavigator();

/** The drawer holds one stack of all screens, so that on a wide screen the menu never leaves. */
const MainDrawer = () => {
  const { t } = useTranslation();
  const staysOpen = useWindowDimensions().width >= theme.widths.openDrawerFrom;
  const frame = useMemo(() => ({ banner: <SyncBanner />, isDesk: staysOpen }), [staysOpen]);
  useSignaturePreload();
  useWeekPreload();
  return (
    <FrameContext value={frame}>
      <Drawer.Navigator
        drawerContent={(props) => <MainMenu {...props} staysOpen={staysOpen} />}
        screenOptions={{
          headerShown: false,
          drawerType: staysOpen ? 'permanent' : 'front',
          drawerStyle: styles.drawer,
          overlayColor: theme.colors.backdrop,
          overlayAccessibilityLabel: t('common.closeMenu'),
          // A swipe from the edge means Back, and on the signature pad it is a stroke.
          swipeEdgeWidth: 0,
        }}
      >
        <Drawer.Screen name={ROUTES.Pages} component={PageStack} />
      </Drawer.Navigator>
    </FrameContext>
  );
};

const styles = StyleSheet.create({
  drawer: {
    width: theme.widths.drawer,
    borderRightWidth: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    backgroundColor: theme.colors.primaryDark,
  },
});

export default MainDrawer;
