import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import Icon from '../../../components/atoms/Icon';
import Text from '../../../components/atoms/Text';
import Touchable from '../../../components/atoms/Touchable';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import useSyncStatus from '../../../hooks/useSyncStatus';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';
import { lastSyncText } from './syncWords';

// With a connection, work waits only for a moment, which is no news.
const shownOf = ({ waitingCount, unsentCount, ...status }) => ({
  ...status,
  unsentCount: status.isOnline ? 0 : unsentCount,
});

const lookOf = ({ isOnline, attentionCount, isStorageFull }) => {
  if (!isOnline) return { icon: 'cloud-off-outline', kind: 'warning' };
  if (attentionCount || isStorageFull) return { icon: 'alert', kind: 'warning' };
  return { icon: 'information', kind: 'info' };
};

const messagesOf = (status, t) => {
  const counted = (key, count) => count > 0 && t(`sync.banner.${key}`, { count });
  return [
    !status.isOnline && t('sync.offline'),
    counted('attention', status.attentionCount),
    status.isStorageFull && t('sync.banner.storageFull'),
    counted('signed', status.signedCount),
    counted('changed', status.noticeCount),
    counted('waiting', status.unsentCount),
  ].filter(Boolean);
};

/** Stands under the toolbar for as long as the device is offline or some work is not settled. */
const SyncBanner = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const route = useRoute();
  const status = useSyncStatus(shownOf);
  const [headline, ...details] = messagesOf(status, t);

  // The customer holds the phone on the one screen, and the other says all of this at length.
  const isQuietScreen = [ROUTES.Signature, ROUTES.NeedsAttention].includes(route.name);
  if (!headline || (isQuietScreen && status.isOnline)) return null;

  const { icon, kind } = lookOf(status);
  const Frame = isQuietScreen ? View : Touchable;
  return (
    <SafeAreaView
      role="status"
      aria-live="polite"
      edges={['left', 'right']}
      style={{ backgroundColor: theme.colors[`${kind}Tint`] }}
    >
      <Frame
        onPress={isQuietScreen ? undefined : () => navigation.navigate(ROUTES.NeedsAttention)}
        style={[layoutStyles.row, styles.banner]}
      >
        <Icon name={icon} size={20} color={kind} />
        <View style={layoutStyles.fill}>
          <View style={layoutStyles.spread}>
            <Text variant="small" bold>
              {headline}
            </Text>
            {!status.isOnline && (
              <Text variant="caption">{lastSyncText(status.lastSyncAt, t, format)}</Text>
            )}
          </View>
          {/* One line, so that a tap that changes a count moves nothing under the thumb. */}
          {!isQuietScreen && details.length > 0 && (
            <Text variant="caption" numberOfLines={1}>
              {details.join(' · ')}
            </Text>
          )}
        </View>
        {!isQuietScreen && <Icon name="chevron-right" color="muted" />}
      </Frame>
    </SafeAreaView>
  );
};

const styles = StyleSheet.create({
  banner: { paddingHorizontal: theme.space.lg, paddingVertical: theme.space.xs },
});

export default SyncBanner;
