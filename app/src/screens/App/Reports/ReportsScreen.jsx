import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { reportQuery } from '../../../../../domain/schemas/reports.js';
import { validate } from '../../../../../domain/schemas/validate.js';
import Button from '../../../components/atoms/Button';
import EmptyState from '../../../components/molecules/EmptyState';
import FieldRow from '../../../components/molecules/FieldRow';
import Loaded from '../../../components/molecules/Loaded';
import Notice from '../../../components/molecules/Notice';
import Screen from '../../../components/molecules/Screen';
import { ROUTES } from '../../../data/routes';
import { useReport } from '../../../hooks/useReports';
import useToday from '../../../hooks/useToday';
import layoutStyles from '../../../styles/layoutStyles';
import Breakdown from './Breakdown';
import ByMonth from './ByMonth';
import ByTechnician from './ByTechnician';
import PeriodFields from './PeriodFields';
import { usualPeriods } from './periods';
import Totals from './Totals';

const COLUMN_WIDTH = 440;

const ReportsScreen = ({ navigation: { navigate } }) => {
  const { t } = useTranslation();
  const usual = usualPeriods(useToday());
  const [typed, setTyped] = useState(usual.twelveMonths);
  const { value: period, problems } = validate(reportQuery, typed);
  const { report, downloadCsv, downloading } = useReport(period);

  const openOrdersOf = (person) =>
    navigate(ROUTES.Orders, {
      assignee: person.id,
      status: 'completed',
      completed_from: period.from,
      completed_to: period.to,
    });

  const footer = (
    <FieldRow minWidth={120}>
      <Button
        kind="outlined"
        label={t('reports.csv')}
        disabled={!period}
        loading={downloading}
        onPress={downloadCsv}
      />
      <Button label={t('reports.payroll.title')} onPress={() => navigate(ROUTES.Payroll)} />
    </FieldRow>
  );

  return (
    <Screen wide title={t('common.screens.Reports')} onRefresh={report.refresh} footer={footer}>
      <PeriodFields period={typed} usual={usual} problems={problems} onChange={setTyped} />
      {period ? (
        <Loaded query={report}>
          {(data) => (
            <>
              {data.orders === 0 && <Notice text={t('reports.empty')} />}
              <FieldRow minWidth={COLUMN_WIDTH} gap="lg">
                <View style={layoutStyles.stack}>
                  <Totals report={data} />
                  <ByTechnician people={data.technicians} onOpen={openOrdersOf} />
                </View>
                <ByMonth months={data.months} />
              </FieldRow>
              <FieldRow minWidth={COLUMN_WIDTH} gap="lg">
                <Breakdown kind="parts" lines={data.parts} />
                <Breakdown kind="services" lines={data.services} />
              </FieldRow>
            </>
          )}
        </Loaded>
      ) : (
        <EmptyState icon="calendar-range" title={t('reports.choosePeriod')} />
      )}
    </Screen>
  );
};

export default ReportsScreen;
