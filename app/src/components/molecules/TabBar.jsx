import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

// Four words share a small phone's width.
const MAX_TEXT_SCALE = 1.3;

const Tab = ({ label, icon, count, isCurrent, onPress }) => {
  const color = isCurrent ? 'gold' : 'onDark';
  return (
    <Touchable
      onDark
      role="tab"
      label={count ? `${label}, ${count}` : label}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[styles.tab, isCurrent && styles.current]}
    >
      <Icon name={icon} color={color} />
      <Text
        variant="caption"
        bold={isCurrent}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {label}
      </Text>
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: theme.colors[color] }]}>
          <Text variant="caption" bold color="primaryDark" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </Touchable>
  );
};

/** Each tab is `{ label, icon, count, isCurrent, onPress }`. */
const TabBar = ({ tabs }) => (
  <SafeAreaView edges={['bottom']} style={styles.ground}>
    <View role="tablist" style={[layoutStyles.column, styles.tabs]}>
      {tabs.map((tab) => (
        <Tab key={tab.label} {...tab} />
      ))}
    </View>
  </SafeAreaView>
);

const { colors, space } = theme;

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.tabBar },
  tabs: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs + 1,
    borderTopWidth: 3,
    borderTopColor: colors.tabBar,
  },
  current: { borderTopColor: colors.gold },
  count: {
    position: 'absolute',
    top: space.xs,
    left: '50%',
    marginLeft: space.lg - 2,
    alignItems: 'center',
    minWidth: space.lg + 2,
    paddingHorizontal: space.xs,
    borderRadius: theme.radius.pill,
  },
});

export default TabBar;
