import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../../domain/orderStatus.js';
import ReasonDialog from '../../../components/organisms/ReasonDialog';
import WorkNoteDialog from '../../../components/organisms/WorkNoteDialog';
import { unwrap } from '../../../helpers/unwrap';
import ReassignSheet from '../Orders/ReassignSheet';
import { useOrderContext } from './orderContext';

const HOLD_REASONS = ['nobodyHome', 'awaitingPart', 'refused'];
const CANCEL_REASONS = ['customerCancelled', 'duplicate'];

/** The dialog of the order screen that is open, by its `name`. */
const OrderDialogs = ({ name, onClose }) => {
  const { t } = useTranslation();
  const { order, hold, saveWorkNote, manager } = useOrderContext();
  if (!name || !isOpen(order)) return null;

  const dialogs = {
    note: () => (
      <WorkNoteDialog
        note={order.work_note}
        onSave={(note) => unwrap(saveWorkNote(note))}
        onClose={onClose}
      />
    ),
    hold: () => (
      <ReasonDialog
        title={t('work.actions.hold')}
        text={t('work.hold.explanation')}
        confirmLabel={t('work.actions.hold')}
        suggestions={HOLD_REASONS.map((key) => t(`work.hold.${key}`))}
        onConfirm={(reason) => unwrap(hold(reason))}
        onClose={onClose}
      />
    ),
    cancel: () => (
      <ReasonDialog
        danger
        title={t('work.cancel.title', { number: order.number })}
        text={t('work.cancel.explanation')}
        confirmLabel={t('work.actions.cancel')}
        suggestions={CANCEL_REASONS.map((key) => t(`work.cancel.${key}`))}
        onConfirm={manager.cancel.submit}
        onClose={onClose}
      />
    ),
    assign: () => <ReassignSheet orders={[order]} onClose={onClose} />,
  };
  return dialogs[name]();
};

export default OrderDialogs;
