import { lazy, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Spinner from '../../../components/atoms/Spinner';
import Text from '../../../components/atoms/Text';
import Section from '../../../components/molecules/Section';
import SectionNote from '../../../components/molecules/SectionNote';
import FigureTable from '../../../components/organisms/FigureTable';
import { useFormat } from '../../../context/formatContext';
import theme from '../../../themes/theme';

const CHART_HEIGHT = 220;

const ChartMissing = () => {
  const { t } = useTranslation();
  return <SectionNote>{t('reports.chartMissing')}</SectionNote>;
};

// A browser fetches the chart's code when it is first needed, which may be offline.
const MonthChart = lazy(() => import('./MonthChart').catch(() => ({ default: ChartMissing })));

const ByMonth = ({ months }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = [
    { label: t('reports.orders'), weight: 2 },
    { label: t('reports.turnover'), weight: 3.5 },
    { label: t('reports.earnings'), weight: 3.5 },
  ];
  const rowOf = ({ month, orders, turnover, earnings }) => ({
    key: month,
    title: format.month(month),
    texts: [format.number(orders), format.money(turnover), format.money(earnings)],
  });

  return (
    <Section flush icon="chart-bar" title={t('reports.byMonth')}>
      {months.some(({ turnover }) => Number(turnover) > 0) ? (
        <>
          <Text variant="small" color="muted" style={styles.caption}>
            {t('reports.chartUnit', { currency: format.currency })}
          </Text>
          <View style={styles.chart}>
            <Suspense fallback={<Spinner />}>
              <MonthChart months={months} height={CHART_HEIGHT} />
            </Suspense>
          </View>
        </>
      ) : (
        <SectionNote>{t('reports.noTurnover')}</SectionNote>
      )}
      {months.some(({ orders }) => orders > 0) && (
        <FigureTable columns={columns} items={[...months].reverse()} rowOf={rowOf} />
      )}
    </Section>
  );
};

const { space } = theme;

const styles = StyleSheet.create({
  caption: { paddingHorizontal: space.lg, paddingTop: space.md },
  chart: { justifyContent: 'center', height: CHART_HEIGHT, margin: space.xs },
});

export default ByMonth;
