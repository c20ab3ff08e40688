import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LINE_FIELDS } from '../../../../../../domain/lines.js';
import { isOpen } from '../../../../../../domain/orderStatus.js';
import Text from '../../../../components/atoms/Text';
import Section from '../../../../components/molecules/Section';
import LineDialog from '../../../../components/organisms/LineDialog';
import LineRow from '../../../../components/organisms/LineRow';
import { ORDER_TABS } from '../../../../data/orderTabs';
import { lineName } from '../../../../helpers/lineText';
import { unwrap } from '../../../../helpers/unwrap';
import theme from '../../../../themes/theme';
import { useOrderContext } from '../orderContext';
import { offerUndo } from './undoToast';

const saveAtOnce = (_, save) => save();

/**
 * An order's lines of one kind, with the means to correct them. `checkQuantity(quantity, save)` may
 * ask before a typed quantity is saved.
 */
const OrderLines = ({ kind, readOnly, warningFor, checkQuantity = saveAtOnce }) => {
  const { t } = useTranslation();
  const { order, changeLine, stepLine, cancelLine } = useOrderContext();
  const [editedId, setEditedId] = useState(null);
  const lines = order.lines[kind];
  const edited = !readOnly && lines.find((line) => line.id === editedId);
  const say = (key, line) => t(`work.lines.${key}`, { name: lineName(kind, line, t) });

  const cancel = (line) => offerUndo(cancelLine(kind, line.id), say('cancelled', line));

  const step = (line, by) =>
    Number(line[LINE_FIELDS[kind].quantity]) + by > 0 ? stepLine(kind, line.id, by) : cancel(line);

  const change = (line, quantity) =>
    checkQuantity(quantity, () =>
      unwrap(offerUndo(changeLine(kind, line.id, quantity), say('changed', line))),
    );

  return (
    <Section flush icon={ORDER_TABS[kind].icon} title={t(`work.${kind}.onOrder`)}>
      {lines.map((line) => (
        <LineRow
          key={line.id}
          kind={kind}
          line={line}
          warning={warningFor?.(line)}
          showsSync={isOpen(order)}
          onEdit={readOnly ? undefined : () => setEditedId(line.id)}
          onStep={readOnly || kind === 'travel' ? undefined : (by) => step(line, by)}
        />
      ))}
      {lines.length === 0 && (
        <Text color="muted" style={styles.empty}>
          {t(`work.${kind}.${readOnly ? 'none' : 'noneYet'}`)}
        </Text>
      )}
      {edited && (
        <LineDialog
          kind={kind}
          line={edited}
          onSave={(quantity) => change(edited, quantity)}
          onCancelLine={() => cancel(edited)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({ empty: { padding: theme.space.lg } });

export default OrderLines;
