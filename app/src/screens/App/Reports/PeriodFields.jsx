import { useTranslation } from 'react-i18next';
import DateInput from '../../../components/molecules/DateInput';
import FieldRow from '../../../components/molecules/FieldRow';
import Select from '../../../components/molecules/Select';
import { fieldProblemText } from '../../../helpers/problemText';

const PeriodFields = ({ period, usual, problems = {}, onChange }) => {
  const { t } = useTranslation();
  const names = Object.keys(usual);
  const chosen = names.find(
    (name) => usual[name].from === period.from && usual[name].to === period.to,
  );
  const dateField = (name) => (
    <DateInput
      label={t(`reports.${name}`)}
      value={period[name]}
      error={problems[name] && fieldProblemText(problems[name])}
      onChange={(date) => onChange({ ...period, [name]: date })}
    />
  );
  return (
    <FieldRow minWidth={280}>
      <Select
        label={t('reports.period')}
        value={chosen}
        placeholder={chosen ? undefined : t('reports.periods.custom')}
        options={names.map((name) => ({ value: name, label: t(`reports.periods.${name}`) }))}
        onChange={(name) => onChange(usual[name])}
      />
      <FieldRow minWidth={150}>
        {dateField('from')}
        {dateField('to')}
      </FieldRow>
    </FieldRow>
  );
};

export default PeriodFields;
