import { useTranslation } from 'react-i18next';
import { LINE_FIELDS, LINE_KINDS } from '../../../../domain/lines.js';
import { useFormat } from '../../context/formatContext';
import { lineArithmetic, lineName } from '../../helpers/lineText';
import Text from '../atoms/Text';
import AmountRow from '../molecules/AmountRow';

/** Every line that counts on an order, as a bill lists them. */
const StatementLines = ({ order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const rows = LINE_KINDS.flatMap((kind) =>
    order[kind].map((line) => (
      <AmountRow
        key={line.id}
        label={lineName(kind, line, t)}
        aside={lineArithmetic(kind, line, format)}
        amount={format.money(line[LINE_FIELDS[kind].amount])}
      />
    )),
  );
  return rows.length > 0 ? rows : <Text color="muted">{t('work.totals.noLines')}</Text>;
};

export default StatementLines;
