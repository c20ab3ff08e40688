import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LINE_FIELDS, LINE_KINDS } from '../../../../domain/lines.js';
import { useFormat } from '../../context/formatContext';
import { lineArithmetic, lineName } from '../../helpers/lineText';
import Text from '../atoms/Text';
import AmountRow from '../molecules/AmountRow';

const Line = memo(function Line({ kind, line }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <AmountRow
      label={lineName(kind, line, t)}
      aside={lineArithmetic(kind, line, format)}
      amount={format.money(line[LINE_FIELDS[kind].amount])}
    />
  );
});

/** Every line that counts on an order, as a bill lists them. */
const StatementLines = ({ order }) => {
  const { t } = useTranslation();
  const rows = LINE_KINDS.flatMap((kind) =>
    order[kind].map((line) => <Line key={line.id} kind={kind} line={line} />),
  );
  return rows.length > 0 ? rows : <Text color="muted">{t('work.totals.noLines')}</Text>;
};

export default StatementLines;
