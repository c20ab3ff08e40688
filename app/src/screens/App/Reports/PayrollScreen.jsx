import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, monthOf } from '../../../../../domain/calendar.js';
import Button from '../../../components/atoms/Button';
import Text from '../../../components/atoms/Text';
import ListHeader from '../../../components/molecules/ListHeader';
import ListRow from '../../../components/molecules/ListRow';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import Select from '../../../components/molecules/Select';
import PagedList from '../../../components/organisms/PagedList';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { usePayroll } from '../../../hooks/useReports';
import useToday from '../../../hooks/useToday';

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
    <ListHeader title={t('reports.payroll.earlier')}>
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
    </ListHeader>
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
        asCard
        list={runs}
        header={<NewRun running={running} onRun={runMonth} />}
        renderItem={(item) => <RunRow run={item} onPress={() => open(item)} />}
        empty={{ title: t('reports.payroll.none'), text: t('reports.payroll.noneHint') }}
      />
    </Screen>
  );
};

export default PayrollScreen;
