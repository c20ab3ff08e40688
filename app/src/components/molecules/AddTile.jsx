import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';
import Touchable from '../atoms/Touchable';

/** Adds something with one tap. `count` is how much of it the order has, and never moves the tile. */
const AddTile = ({ title, detail, warning, count, style, ...props }) => {
  const { t } = useTranslation();
  const label = [t('work.lines.add', { name: title }), warning || detail, count].filter(Boolean);
  return (
    <Touchable
      label={label.join(', ')}
      style={[
        styles.tile,
        Boolean(count) && styles.used,
        Boolean(count && warning) && styles.short,
        style,
      ]}
      {...props}
    >
      <View style={layoutStyles.fill}>
        <Text variant="small" bold numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color={warning ? 'warning' : 'muted'} numberOfLines={1}>
          {warning || detail}
        </Text>
      </View>
      <View style={[styles.badge, Boolean(count) && styles.counted]}>
        {count ? (
          <Text variant="caption" bold color="onDark" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {count}
          </Text>
        ) : (
          <Icon name="plus" size={20} />
        )}
      </View>
    </Touchable>
  );
};

const { colors, radius, space } = theme;
const BADGE = 28;

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: theme.touch + space.md,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  used: { borderColor: colors.primary, backgroundColor: colors.selected },
  short: { borderColor: colors.warning, backgroundColor: colors.warningTint },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: BADGE,
    height: BADGE,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  counted: { backgroundColor: colors.primary },
});

export default AddTile;
