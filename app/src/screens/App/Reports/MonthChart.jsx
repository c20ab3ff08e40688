import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { useFormat } from '../../../context/formatContext';
import theme from '../../../themes/theme';

const { colors } = theme;

const CHART_THEME = {
  background: colors.surface,
  plotBackground: colors.surface,
  grid: colors.divider,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.muted,
  series: [colors.secondary],
  typography: { fontFamily: theme.fonts.regular, axisLabelSize: theme.type.caption },
};

/** Turnover by month. The table beneath it holds the exact figures. */
const MonthChart = ({ months, height }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const nameOf = (month) =>
    months.length > 12
      ? `${format.shortMonth(month)} ${month.slice(2, 4)}`
      : format.shortMonth(month);
  const bars = months.map(({ month, turnover }) => ({ month, turnover: Number(turnover) }));
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <BarChart
          data={bars}
          xKey="month"
          yKey="turnover"
          width={width}
          height={height}
          theme={CHART_THEME}
          barRadius={theme.space.xs}
          formatXLabel={nameOf}
          formatYLabel={format.number}
          accessibilityLabel={t('reports.chart')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden' } });

export default MonthChart;
