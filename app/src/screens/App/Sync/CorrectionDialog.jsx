import { useTranslation } from 'react-i18next';
import { lineChangeSchemas } from '../../../../../domain/schemas/orders.js';
import { newTimeEntrySchema } from '../../../../../domain/schemas/timeSheet.js';
import { LINE_FIELDS } from '../../../../../domain/lines.js';
import FormDate from '../../../components/molecules/form/FormDate';
import FormText from '../../../components/molecules/form/FormText';
import FormTime from '../../../components/molecules/form/FormTime';
import Notice from '../../../components/molecules/Notice';
import FormDialog from '../../../components/organisms/FormDialog';
import { problemText } from '../../../helpers/problemText';

const quantityForm = ({ details: { kind, quantity } }, t) => {
  const name = LINE_FIELDS[kind].quantity;
  return {
    schema: lineChangeSchemas[kind],
    initialValues: { [name]: quantity },
    toDetails: (values) => ({ quantity: values[name] }),
    fields: <FormText name={name} label={t(`sync.correct.${name}`)} />,
  };
};

const timeEntryForm = ({ details, problem }, t) => {
  // The hours still count when their order is no longer the technician's to link to.
  const isUnlinked = Boolean(problem.fields?.order_id);
  return {
    schema: newTimeEntrySchema,
    initialValues: {
      ...details,
      break_min: String(details.break_min),
      ...(isUnlinked && { order_id: null }),
    },
    toDetails: (values) => values,
    fields: (
      <>
        {isUnlinked && <Notice text={t('sync.correct.unlinked')} />}
        <FormDate name="date" label={t('timeSheet.date')} />
        <FormTime name="start" label={t('timeSheet.start')} />
        <FormTime name="end" label={t('timeSheet.end')} endsDay />
        <FormText name="break_min" label={t('timeSheet.break')} />
      </>
    ),
  };
};

const FORMS = { add_line: quantityForm, change_line: quantityForm, time_entry: timeEntryForm };

export const isCorrectable = (entry) => entry.type in FORMS;

/** Edits what a refused entry holds. `onSend` gets the corrected details. */
const CorrectionDialog = ({ entry, title, onSend, onClose }) => {
  const { t } = useTranslation();
  const { schema, initialValues, toDetails, fields } = FORMS[entry.type](entry, t);
  const send = async (values) => {
    await onSend(toDetails(values));
    onClose();
  };
  return (
    <FormDialog
      title={title}
      schema={schema}
      initialValues={initialValues}
      submitLabel={t('sync.sendAgain')}
      onSubmit={send}
      onClose={onClose}
    >
      <Notice kind="warning" text={problemText(entry.problem)} />
      {fields}
    </FormDialog>
  );
};

export default CorrectionDialog;
