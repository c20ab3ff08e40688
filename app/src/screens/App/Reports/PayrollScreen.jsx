import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addMonths, monthOf } from '../../../../../domain/calendar.js';
import Button from '../../../components/atoms/Button';
import Text from '../../../components/atoms/Text';
import ListRow from '../../../components/molecules/ListRow';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import Select from '../../../components/molecules/Select';
import PagedList from '../../../components/organisms/PagedList';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { usePayroll } from '../../../hooks/useReports';
import useToday from '../../../hooks/useToday';
import theme from '../../../themes/theme';

const MONTHS_OFFERED = 72;

const NewRun = ({ running, onRun }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const thisMonth = monthOf(useToday());
  const [month, setMonth] = useState(addMonths(thisMonth, -1));
  const options = Array.from({ length: MONTHS_OFFERED }, (_, back) =>
    addMonths(thisMonth, -back),
  ).map((value) => ({ value, label: format.month(value) }));
  return (
    <View style={styles.header}>
      <Section icon="cash-clock" title={t('reports.payroll.newRun')}>
        <Select
          label={t('reports.payroll.month')}
          hint={t('reports.payroll.hint')}
          value={month}
          options={options}
          onChange={setMonth}
        />
        <Button label={t('reports.payroll.run')} loading={running} onPress={() => onRun(month)} />
      </Section>
      <Text role="heading" aria-level={2} variant="heading">
        {t('reports.payroll.earlier')}
      </Text>
    </View>
  );
};

const RunRow = ({ run, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const minutes = run.people.reduce((total, person) => total + person.minutes, 0);
  const people = t('reports.payroll.people', { count: run.people.length });
  return (
    <ListRow
      icon="file-document-outline"
      title={format.month(run.month)}
      subtitle={`${people} · ${format.duration(minutes)}`}
      onPress={onPress}
    >
      <Text variant="small" color="muted">
        {t('reports.payroll.ranAt', { instant: format.instant(run.created_at) })}
      </Text>
    </ListRow>
  );
};

const PayrollScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { runs, run, running } = usePayroll();
  const open = ({ id, month }) =>
    navigation.navigate(ROUTES.Document, { kind: 'payroll', id, name: month });

  const runMonth = async (month) => {
    const { data } = await run(month);
    if (data) open(data);
  };

  return (
    <Screen title={t('reports.payroll.title')} scroll={false}>
      <PagedList
        list={runs}
        header={<NewRun running={running} onRun={runMonth} />}
        renderItem={(item) => <RunRow run={item} onPress={() => open(item)} />}
        empty={{ title: t('reports.payroll.none'), text: t('reports.payroll.noneHint') }}
      />
    </Screen>
  );
};

const { space } = theme;

const styles = StyleSheet.create({
  header: { gap: space.lg, padding: space.lg, paddingBottom: space.sm },
});

export default PayrollScreen;
