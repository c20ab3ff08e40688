import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Tile from '../../../components/molecules/Tile';
import { useFormat } from '../../../context/formatContext';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';

// A tile that is an alarm takes its colour only while there is something to be alarmed about.
const TILES = [
  { view: 'active', icon: 'clipboard-list', color: 'primary' },
  { view: 'urgent', icon: 'flag', alarm: 'warning' },
  { view: 'delayed', icon: 'clock-alert', alarm: 'danger' },
  { view: 'low_stock', icon: 'package-variant', alarm: 'warning' },
  { view: 'completed', icon: 'check-decagram', color: 'info' },
  { view: 'earnings', icon: 'cash-multiple', color: 'success', isMoney: true },
  { view: 'km', icon: 'map-marker-distance', color: 'tabBar' },
  { view: 'travel_cost', icon: 'van-utility', color: 'tabBar', isMoney: true },
];

/** Four, two or one tile to a row, by the width that the user's text size leaves. */
const shareOf = (width) => {
  if (width >= 680) return styles.quarter;
  return width >= 280 ? styles.half : styles.whole;
};

const FigureTiles = ({ figures, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { width, fontScale } = useWindowDimensions();
  const share = shareOf(width / fontScale);
  return (
    <View style={[layoutStyles.wrap, styles.grid]}>
      {TILES.map(({ view, icon, color = 'secondary', alarm, isMoney }) => (
        <Tile
          key={view}
          icon={icon}
          color={alarm && figures[view] > 0 ? alarm : color}
          label={t(`dashboard.tile.${view}`)}
          value={(isMoney ? format.money : format.number)(figures[view])}
          onPress={() => onOpen(view)}
          style={share}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { gap: theme.space.md },
  whole: { flexBasis: '100%' },
  half: { flexBasis: '40%' },
  quarter: { flexBasis: '22%' },
});

export default FigureTiles;
