import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LINE_KINDS } from '../../../../domain/lines.js';
import { subtotalsByKind } from '../../../../domain/totals.js';
import { useFormat } from '../../context/formatContext';
import theme from '../../themes/theme';
import AmountRow from '../molecules/AmountRow';
import StatementLines from './StatementLines';

/** An order's lines, and its totals with how each comes about. */
const OrderStatement = ({ order }) => {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const terms = subtotalsByKind(order);
  const rate = number(order.vat_rate);
  const [subtotal, vat, total] = [order.subtotal, order.vat, order.total].map(money);

  return (
    <View style={styles.rows}>
      <StatementLines order={order} />
      <View style={styles.rule} />
      <AmountRow
        label={t('work.totals.subtotal')}
        detail={LINE_KINDS.map((kind) => `${t(`work.tabs.${kind}`)} ${money(terms[kind])}`).join(
          ' + ',
        )}
        amount={subtotal}
      />
      <AmountRow
        label={order.is_warranty ? t('work.totals.vat') : t('work.totals.vatAt', { rate })}
        detail={!order.is_warranty && `${subtotal} × ${rate}%`}
        amount={vat}
      />
      <View style={styles.rule} />
      <AmountRow
        isTotal
        label={t('work.totals.total')}
        detail={order.is_warranty ? t('work.totals.warrantyReason') : `${subtotal} + ${vat}`}
        amount={total}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  rows: { gap: theme.space.sm },
  rule: { height: 1, backgroundColor: theme.colors.divider },
});

export default OrderStatement;
