import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, isCalendarDate } from '../../../../../../domain/calendar.js';
import { warrantyStatus } from '../../../../../../domain/devices.js';
import { statusAfter } from '../../../../../../domain/orderStatus.js';
import { isProvider } from '../../../../../../domain/roles.js';
import FormChoice from '../../../../components/molecules/form/FormChoice';
import { useFormField } from '../../../../components/molecules/form/formContext';
import FormDate from '../../../../components/molecules/form/FormDate';
import FormSwitch from '../../../../components/molecules/form/FormSwitch';
import Notice from '../../../../components/molecules/Notice';
import PickerButton from '../../../../components/molecules/PickerButton';
import Section from '../../../../components/molecules/Section';
import useToday from '../../../../hooks/useToday';
import AssigneePicker from '../AssigneePicker';

/** When the order is due, who does it, and on what terms. */
const AssignmentSection = ({ order, device }) => {
  const { t } = useTranslation();
  const today = useToday();
  const { values, setValues } = useFormikContext();
  const [assignee, setAssignee] = useState(order?.assignee);
  const [isPicking, setPicking] = useState(false);
  const mayUnassign = Boolean(statusAfter(order?.status ?? 'draft', 'unassign'));
  const isCovered = device && warrantyStatus(device, order?.order_date ?? today) === 'active';
  const nearDays = [
    { value: today, label: t('common.today') },
    { value: addDays(today, 1), label: t('common.tomorrow') },
  ];

  const assign = (person) => {
    setPicking(false);
    if (person?.id === assignee?.id) return;
    setAssignee(person);
    // Leave to draw parts was given to a person, not to whoever comes after them.
    setValues({ ...values, assignee_id: person?.id ?? '', parts_allowed: false });
  };

  return (
    <Section title={t('orders.editor.assignment')} icon="calendar-account">
      <FormDate name="due_date" label={t('orders.editor.dueDate')} />
      <FormChoice
        name="due_date"
        label={t('orders.editor.nearDays')}
        hideLabel
        error={undefined}
        options={nearDays}
      />
      <PickerButton
        label={t('orders.filter.assignee')}
        placeholder={t('common.unassigned')}
        text={assignee?.name}
        detail={assignee && t(`common.role.${assignee.role}`)}
        hint={!assignee && t('orders.editor.draftHint')}
        error={useFormField('assignee_id').error}
        onPress={() => setPicking(true)}
        onClear={mayUnassign ? () => assign(null) : undefined}
      />
      {assignee && isProvider(assignee) && (
        <FormSwitch
          name="parts_allowed"
          label={t('orders.editor.partsAllowed')}
          hint={t('orders.editor.partsAllowedHint')}
        />
      )}
      <FormSwitch
        name="is_warranty"
        label={t('orders.editor.warranty')}
        hint={t('orders.editor.warrantyHint')}
      />
      {isCovered && !values.is_warranty && (
        <Notice icon="shield-check" text={t('orders.editor.warrantySuggested')} />
      )}
      {isPicking && (
        <AssigneePicker
          title={t('orders.editor.chooseAssignee')}
          date={isCalendarDate(values.due_date) ? values.due_date : today}
          currentId={assignee?.id}
          onPick={assign}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
};

export default AssignmentSection;
