import { DrawerActions, useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { FrameContext } from '../../context/frameContext';
import { menuEntry } from '../../data/menu';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Button from '../atoms/Button';
import Toolbar from '../atoms/Toolbar';
import Footer from './Footer';
import ScrollBody from './ScrollBody';

const useLeadingButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDesk } = useContext(FrameContext);
  const openMenu = () => navigation.dispatch(DrawerActions.openDrawer());
  if (menuEntry(useRoute().name)) {
    return !isDesk && { icon: 'menu', label: t('common.menu'), onPress: openMenu };
  }
  const goBack = () => navigation.goBack();
  return navigation.canGoBack() && { icon: 'arrow-left', label: t('common.back'), onPress: goBack };
};

/**
 * The frame of every screen: toolbar, banner, body and a `footer` that stays above the keyboard.
 * `mainAction` is a button at the foot of a phone's screen, and in the toolbar on a desk.
 * A body that scrolls by itself sets `scroll={false}`; one that ends in a tab bar, which keeps clear
 * of the home bar by itself, also sets `hasTabBar`.
 */
const Screen = ({
  title,
  subtitle,
  leading,
  actions,
  mainAction,
  footer,
  scroll = true,
  hasTabBar,
  wide,
  onRefresh,
  children,
}) => {
  const navigation = useNavigation();
  const { banner, isDesk } = useContext(FrameContext);
  const foot = footer ?? (mainAction && !isDesk && <Button {...mainAction} />);
  const defaultLeading = useLeadingButton();

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Toolbar
        title={title}
        subtitle={subtitle}
        leading={leading ?? defaultLeading}
        actions={actions}
        mainAction={isDesk && mainAction}
        showsLabels={isDesk}
      />
      {banner}
      <SafeAreaView
        role="main"
        edges={foot || hasTabBar ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={layoutStyles.fill}
      >
        {scroll ? (
          <ScrollBody wide={wide} onRefresh={onRefresh}>
            {children}
          </ScrollBody>
        ) : (
          children
        )}
      </SafeAreaView>
      {Boolean(foot) && (
        <SafeAreaView edges={['left', 'right', 'bottom']} style={styles.footerGround}>
          <Footer onDesk={wide && isDesk}>{foot}</Footer>
        </SafeAreaView>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  footerGround: { backgroundColor: theme.colors.surface },
});

export default Screen;
