import { useTranslation } from 'react-i18next';
import { showToast } from '../../../helpers/toasts';
import useReassign from '../../../hooks/useReassign';
import useToday from '../../../hooks/useToday';
import AssigneePicker from './AssigneePicker';

/** Hands one order or many to whoever is tapped: all of them, or none. */
const ReassignSheet = ({ orders, onDone, onClose }) => {
  const { t } = useTranslation();
  const { run, running } = useReassign();
  const today = useToday();
  // A delayed order adds to today's load, not to that of the day it missed.
  const [firstDue] = orders.map((order) => order.due_date).sort();
  const wording = { count: orders.length, number: orders[0].number };
  const isOnePersons = orders.every((order) => order.assignee_id === orders[0].assignee_id);

  const reassign = async (person) => {
    const { error } = await run({ orders, person });
    if (error) return;
    showToast(t('orders.reassign.done', { ...wording, name: person.name }));
    onClose();
    onDone?.();
  };

  return (
    <AssigneePicker
      title={t('orders.reassign.title', wording)}
      date={firstDue < today ? today : firstDue}
      currentId={isOnePersons ? orders[0].assignee_id : undefined}
      disabled={running}
      onPick={reassign}
      onClose={onClose}
    />
  );
};

export default ReassignSheet;
