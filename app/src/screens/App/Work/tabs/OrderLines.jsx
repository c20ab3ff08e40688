import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LINE_FIELDS } from '../../../../../../domain/lines.js';
import { isOpen } from '../../../../../../domain/orderStatus.js';
import Section from '../../../../components/molecules/Section';
import SectionNote from '../../../../components/molecules/SectionNote';
import LineDialog from '../../../../components/organisms/LineDialog';
import LineRow from '../../../../components/organisms/LineRow';
import { ORDER_TABS } from '../../../../data/orderTabs';
import { lineName } from '../../../../helpers/lineText';
import { unwrap } from '../../../../helpers/unwrap';
import useOrderActions from '../../../../hooks/useOrderActions';
import { useFromOrder, useOrderContext } from '../orderContext';
import { offerUndo } from './undoToast';

// More than fill a screen. The rest follow once these are drawn.
const FIRST_LINES = 8;

const correctionsOf = (kind, { changeLine, stepLine, cancelLine }, t) => {
  const say = (key, line) => t(`work.lines.${key}`, { name: lineName(kind, line, t) });

  const cancel = (line) => offerUndo(cancelLine(kind, line.id), say('cancelled', line));

  const step = (line, by) =>
    Number(line[LINE_FIELDS[kind].quantity]) + by > 0 ? stepLine(kind, line.id, by) : cancel(line);

  const change = (line, quantity) =>
    unwrap(offerUndo(changeLine(kind, line.id, quantity), say('changed', line)));

  return { cancel, step, change };
};

/** An order's lines of one kind, with the means to correct them. `doubtAbout` is LineDialog's. */
const OrderLines = ({ kind, readOnly, warningFor, doubtAbout }) => {
  const { t } = useTranslation();
  const { order } = useOrderContext();
  const actions = useOrderActions(order.id);
  const { cancel, step, change } = useMemo(
    () => correctionsOf(kind, actions, t),
    [kind, actions, t],
  );
  const [editedId, setEditedId] = useState(null);
  const lines = useFromOrder((whole) => whole.lines[kind]);
  const shownCount = useDeferredValue(Infinity, FIRST_LINES);
  const edited = !readOnly && lines.find((line) => line.id === editedId);

  return (
    <Section flush icon={ORDER_TABS[kind].icon} title={t(`work.${kind}.onOrder`)}>
      {lines.slice(0, shownCount).map((line) => (
        <LineRow
          key={line.id}
          kind={kind}
          line={line}
          warning={warningFor?.(line)}
          showsSync={isOpen(order)}
          onEdit={readOnly ? undefined : setEditedId}
          onStep={readOnly || kind === 'travel' ? undefined : step}
        />
      ))}
      {lines.length === 0 && (
        <SectionNote>{t(`work.${kind}.${readOnly ? 'none' : 'noneYet'}`)}</SectionNote>
      )}
      {edited && (
        <LineDialog
          kind={kind}
          line={edited}
          doubtAbout={doubtAbout}
          onSave={(quantity) => change(edited, quantity)}
          onCancelLine={() => cancel(edited)}
          onClose={() => setEditedId(null)}
        />
      )}
    </Section>
  );
};

export default OrderLines;
