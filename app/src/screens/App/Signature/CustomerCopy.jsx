import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { siteAddress } from '../../../../../domain/devices.js';
import Button from '../../../components/atoms/Button';
import Text from '../../../components/atoms/Text';
import HintedScroll from '../../../components/molecules/HintedScroll';
import StatementLines from '../../../components/organisms/StatementLines';
import WorkNoteDialog from '../../../components/organisms/WorkNoteDialog';
import { useFormat } from '../../../context/formatContext';
import { deviceName } from '../../../helpers/deviceName';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';

const Work = ({ order, onSaveNote }) => {
  const { t } = useTranslation();
  const [isWritingNote, setWritingNote] = useState(false);
  const { customer, device } = order;
  return (
    <HintedScroll style={styles.scroller} contentContainerStyle={styles.content}>
      <View>
        <Text bold>{customer.name}</Text>
        <Text variant="small" color="muted">
          {[siteAddress(order), deviceName(device), device.serial].filter(Boolean).join(' · ')}
        </Text>
      </View>
      {Boolean(order.work_note) && <Text>{order.work_note}</Text>}
      <StatementLines order={order} />
      {!order.work_note && onSaveNote && (
        <Button
          kind="text"
          icon="pencil"
          label={t('work.note.add')}
          onPress={() => setWritingNote(true)}
        />
      )}
      {isWritingNote && (
        <WorkNoteDialog note="" onSave={onSaveNote} onClose={() => setWritingNote(false)} />
      )}
    </HintedScroll>
  );
};

/**
 * Everything that the signature covers. The total stays in sight while the rest scrolls. Given
 * `onUnfold`, the rest is folded into a button.
 */
const CustomerCopy = ({ order, onSaveNote, onUnfold }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  return (
    <View style={[layoutStyles.card, styles.grow]}>
      {onUnfold ? (
        <Button
          kind="text"
          icon="text-box-outline"
          label={t('signature.readAgain')}
          onPress={onUnfold}
          style={styles.grow}
        />
      ) : (
        <Work order={order} onSaveNote={onSaveNote} />
      )}
      <View accessible style={[layoutStyles.row, styles.total]}>
        <View style={layoutStyles.fill}>
          <Text bold color="onDark" maxFontSizeMultiplier={1.3}>
            {t('work.totals.total')}
          </Text>
          <Text variant="caption" color="onDarkMuted" maxFontSizeMultiplier={1.3}>
            {order.is_warranty
              ? t('signature.warranty')
              : t('signature.plusVat', { subtotal: money(order.subtotal), vat: money(order.vat) })}
          </Text>
        </View>
        <Text variant="figure" color="onDark" maxFontSizeMultiplier={1.3}>
          {money(order.total)}
        </Text>
      </View>
    </View>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  scroller: { flexGrow: 1, minHeight: theme.touch * 2 },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.md },
  total: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    backgroundColor: colors.primary,
  },
});

export default CustomerCopy;
