import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { LINE_FIELDS } from '../../../../domain/lines.js';
import { useFormat } from '../../context/formatContext';
import { lineArithmetic, lineName, unitPrice, withUnit } from '../../helpers/lineText';
import layoutStyles from '../../styles/layoutStyles';
import theme from '../../themes/theme';
import Flag from '../atoms/Flag';
import Text from '../atoms/Text';
import AmountRow from '../molecules/AmountRow';
import Stepper from '../molecules/Stepper';

const SYNC_FLAGS = {
  waiting: { icon: 'clock-outline', color: 'muted', bold: false },
  sent: { icon: 'check', color: 'success', bold: false },
  refused: { icon: 'cloud-alert', color: 'warning' },
};

/**
 * A part, service or trip. Without `onEdit(lineId)` it is read-only, and without `onStep(line, by)`
 * has no + and −.
 */
const LineRow = ({ kind, line, warning, showsSync, onEdit, onStep }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const name = lineName(kind, line, t);
  const quantity = line[LINE_FIELDS[kind].quantity];
  const value = withUnit(quantity, kind === 'travel' && 'km', format);
  const isLastOne = Number(quantity) <= 1;
  const control = (key, onPress) => ({ label: t(`work.lines.${key}`, { name, value }), onPress });

  return (
    <View style={styles.row}>
      <AmountRow bold label={name} amount={format.money(line[LINE_FIELDS[kind].amount])} />
      <View style={layoutStyles.wrap}>
        <View style={styles.facts}>
          <Text variant="small" color="muted">
            {onStep
              ? unitPrice(line.unit_price, line.unit, format)
              : lineArithmetic(kind, line, format)}
          </Text>
          {showsSync && (
            <Flag {...SYNC_FLAGS[line.syncState]} label={t(`work.lines.${line.syncState}`)} />
          )}
        </View>
        {onEdit && (
          <Stepper
            value={value}
            edit={control('edit', () => onEdit(line.id))}
            more={onStep && control('more', () => onStep(line, 1))}
            less={
              onStep && {
                ...control(isLastOne ? 'cancelNamed' : 'less', () => onStep(line, -1)),
                icon: isLastOne ? 'close' : 'minus',
              }
            }
          />
        )}
      </View>
      {warning && <Flag icon="alert" color="warning" label={warning} />}
    </View>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    // A browser then skips the rows out of sight when it lays out, paints and finds a tap's target.
    ...Platform.select({ web: { contentVisibility: 'auto', containIntrinsicHeight: 'auto 74px' } }),
  },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
});

export default memo(LineRow);
