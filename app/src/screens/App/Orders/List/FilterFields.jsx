import { useTranslation } from 'react-i18next';
import { ORDER_STATUSES, PRIORITIES } from '../../../../../../domain/orderStatus.js';
import DateInput from '../../../../components/molecules/DateInput';
import FieldRow from '../../../../components/molecules/FieldRow';
import Select from '../../../../components/molecules/Select';
import { fieldProblemText } from '../../../../helpers/problemText';

export const FIELD_FILTERS = ['status', 'priority', 'assignee', 'from', 'to'];

const FilterFields = ({ params, problems, people, minWidth, onChange }) => {
  const { t } = useTranslation();
  const field = (name) => ({
    label: t(`orders.filter.${name}`),
    value: params[name] ?? '',
    error: problems[name] && fieldProblemText(problems[name]),
    onChange: (value) => onChange({ [name]: value || undefined }),
  });
  const named = (group, values) =>
    values.map((value) => ({ value, label: t(`common.${group}.${value}`) }));
  const any = t('orders.filter.any');

  return (
    <FieldRow minWidth={minWidth}>
      <Select {...field('status')} placeholder={any} options={named('status', ORDER_STATUSES)} />
      <Select {...field('priority')} placeholder={any} options={named('priority', PRIORITIES)} />
      {people.length > 0 && (
        <Select
          {...field('assignee')}
          placeholder={any}
          options={people.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <DateInput {...field('from')} clearable />
      <DateInput {...field('to')} clearable />
    </FieldRow>
  );
};

export default FilterFields;
