import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Text from '../../../components/atoms/Text';
import Section from '../../../components/molecules/Section';
import Tile from '../../../components/molecules/Tile';
import ValueRow from '../../../components/molecules/ValueRow';
import { useFormat } from '../../../context/formatContext';
import { withUnit } from '../../../helpers/lineText';
import layoutStyles from '../../../styles/layoutStyles';

const Totals = ({ report }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { money, number } = format;
  return (
    <>
      <View style={layoutStyles.wrap}>
        <Tile icon="chart-line" label={t('reports.turnoverNet')} value={money(report.turnover)} />
        <Tile
          icon="cash-multiple"
          color="success"
          label={t('reports.earningsGross')}
          value={money(report.earnings)}
        />
      </View>
      <Section icon="sigma" title={t('reports.totals')}>
        <ValueRow label={t('reports.completed')} value={number(report.orders)} />
        <ValueRow label={t('reports.vat')} value={money(report.vat)} />
        <ValueRow label={t('reports.warrantyCost')} value={money(report.warranty_cost)} />
        <ValueRow label={t('reports.travelCost')} value={money(report.travel_cost)} />
        <ValueRow label={t('reports.distance')} value={withUnit(report.km, 'km', format)} />
        <Text variant="small" color="muted">
          {t('reports.warrantyNote')}
        </Text>
      </Section>
    </>
  );
};

export default Totals;
