import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LINE_FIELDS, LINE_KINDS } from '../../../../domain/lines.js';
import { subtotalsByKind } from '../../../../domain/totals.js';
import { useFormat } from '../../context/formatContext';
import { lineArithmetic, lineName } from '../../helpers/lineText';
import theme from '../../themes/theme';
import Text from '../atoms/Text';
import AmountRow from '../molecules/AmountRow';

/** An order's lines and totals. `withFormula` also shows how each total comes about. */
const OrderStatement = ({ order, withFormula, withoutTotal }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { money } = format;
  const terms = subtotalsByKind(order);
  const rate = format.number(order.vat_rate);
  const lines = LINE_KINDS.flatMap((kind) => order[kind].map((line) => ({ kind, line })));
  const formula = withFormula && {
    subtotal: LINE_KINDS.map((kind) => `${t(`work.tabs.${kind}`)} ${money(terms[kind])}`).join(
      ' + ',
    ),
    ...(!order.is_warranty && {
      vat: `${money(order.subtotal)} × ${rate}%`,
      total: `${money(order.subtotal)} + ${money(order.vat)}`,
    }),
  };

  return (
    <View style={styles.rows}>
      {lines.map(({ kind, line }) => (
        <AmountRow
          key={line.id}
          label={lineName(kind, line, t)}
          aside={lineArithmetic(kind, line, format)}
          amount={money(line[LINE_FIELDS[kind].amount])}
        />
      ))}
      {lines.length === 0 && <Text color="muted">{t('work.totals.noLines')}</Text>}
      <View style={styles.rule} />
      <AmountRow
        label={t('work.totals.subtotal')}
        detail={formula?.subtotal}
        amount={money(order.subtotal)}
      />
      <AmountRow
        label={order.is_warranty ? t('work.totals.vat') : t('work.totals.vatAt', { rate })}
        detail={formula?.vat}
        amount={money(order.vat)}
      />
      {!withoutTotal && <View style={styles.rule} />}
      {!withoutTotal && (
        <AmountRow
          isTotal
          label={t('work.totals.total')}
          detail={order.is_warranty ? t('work.totals.warrantyReason') : formula?.total}
          amount={money(order.total)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: theme.space.sm },
  rule: { height: 1, backgroundColor: theme.colors.divider },
});

export default OrderStatement;
