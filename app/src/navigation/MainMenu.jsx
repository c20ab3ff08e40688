import { useDrawerStatus } from '@react-navigation/drawer';
import { CommonActions } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Chip from '../components/atoms/Chip';
import Icon from '../components/atoms/Icon';
import Logo from '../components/atoms/Logo';
import Text from '../components/atoms/Text';
import Touchable from '../components/atoms/Touchable';
import { menuEntry } from '../data/menu';
import { ROUTES } from '../data/routes';
import useSession from '../hooks/useSession';
import useSyncStatus from '../hooks/useSyncStatus';
import layoutStyles from '../styles/layoutStyles';
import theme from '../themes/theme';
import { menuFor } from './access';

const MenuItem = ({ label, icon, count, isCurrent, onPress }) => (
  <Touchable
    onDark
    role="link"
    label={label}
    aria-current={isCurrent ? 'page' : undefined}
    accessibilityState={{ selected: isCurrent }}
    onPress={onPress}
    style={[styles.item, isCurrent && styles.current]}
  >
    <Icon name={icon} color={isCurrent ? 'gold' : 'onDarkMuted'} />
    <Text bold={isCurrent} color={isCurrent ? 'gold' : 'onDark'} style={layoutStyles.fill}>
      {label}
    </Text>
    {count > 0 && <Chip label={count} color="danger" />}
  </Touchable>
);

const pagesOf = (drawer) => drawer.routes[0].state;

const menuVisits = (pages) => pages?.routes.filter(({ name }) => menuEntry(name)) ?? [];

// Apart from the navigation's state, which changes with every screen and tab.
const Menu = memo(function Menu({ lastVisit, navigation, isHidden }) {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const attentionCount = useSyncStatus((status) => status.attentionCount);
  if (!user) return null;

  const entries = menuFor(user.role);
  const current = lastVisit ?? entries[0];

  // Detail screens are left behind, which lets a changed form ask first.
  const open = (name) => {
    const pages = pagesOf(navigation.getState());
    const visited = menuVisits(pages);
    navigation.closeDrawer();
    const isThere = current.name === name && !current.params;
    if (pages?.stale !== false) return navigation.navigate(ROUTES.Pages, { screen: name });
    const routes = isThere ? visited : [...visited, { name }];
    return navigation.dispatch({
      ...CommonActions.reset({ ...pages, routes, index: routes.length - 1 }),
      target: pages.key,
    });
  };

  return (
    <View role="navigation" aria-hidden={isHidden} inert={isHidden} style={layoutStyles.fill}>
      <SafeAreaView edges={['top', 'left', 'bottom']} style={layoutStyles.fill}>
        <ScrollView contentContainerStyle={styles.menu}>
          <View style={styles.block}>
            <Logo size={40} />
            <Text bold color="onDark" numberOfLines={2} style={layoutStyles.fill}>
              {company.name}
            </Text>
          </View>
          <View style={layoutStyles.fill}>
            {entries.map(({ name, icon }) => (
              <MenuItem
                key={name}
                label={t(`common.screens.${name}`)}
                icon={icon}
                count={name === ROUTES.NeedsAttention ? attentionCount : 0}
                isCurrent={name === current.name}
                onPress={() => open(name)}
              />
            ))}
          </View>
          <View style={[styles.block, styles.person]}>
            <Icon name="account-circle" size={32} color="onDarkMuted" />
            <View style={layoutStyles.fill}>
              <Text variant="small" bold color="onDark" numberOfLines={1}>
                {user.name}
              </Text>
              <Text variant="caption" color="onDarkMuted">
                {t(`common.role.${user.role}`)}
              </Text>
            </View>
          </View>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
});

const MainMenu = ({ state, navigation, staysOpen }) => {
  const isHidden = useDrawerStatus() === 'closed' && !staysOpen;
  const pages = pagesOf(navigation.getState()) ?? pagesOf(state);
  return <Menu lastVisit={menuVisits(pages).at(-1)} navigation={navigation} isHidden={isHidden} />;
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  menu: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.sm },
  block: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.sm },
  person: { paddingVertical: space.lg, borderTopWidth: 1, borderTopColor: colors.tabBar },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: theme.radius.md,
  },
  current: { backgroundColor: colors.tabBar },
});

export default MainMenu;
