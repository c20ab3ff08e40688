import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '../../../../../domain/calendar.js';
import { isManager, isProvider } from '../../../../../domain/roles.js';
import { newTimeEntrySchema } from '../../../../../domain/schemas/timeSheet.js';
import { workedMinutes } from '../../../../../domain/timeEntries.js';
import FieldRow from '../../../components/molecules/FieldRow';
import Form from '../../../components/molecules/form/Form';
import { useFormField } from '../../../components/molecules/form/formContext';
import FormDate from '../../../components/molecules/form/FormDate';
import FormSubmit from '../../../components/molecules/form/FormSubmit';
import FormText from '../../../components/molecules/form/FormText';
import FormTime from '../../../components/molecules/form/FormTime';
import LoadState from '../../../components/molecules/LoadState';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import ValueRow from '../../../components/molecules/ValueRow';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { readFormValues } from '../../../helpers/formValues';
import { blameField } from '../../../helpers/refusedField';
import { timeFromOrder } from '../../../helpers/timeFromOrder';
import { showToast } from '../../../helpers/toasts';
import useOrder from '../../../hooks/useOrder';
import useSession from '../../../hooks/useSession';
import useTimeEntries from '../../../hooks/useTimeEntries';
import useToday from '../../../hooks/useToday';
import OrderLinkField from './OrderLinkField';
import PersonSelect from './PersonSelect';

const EntryFields = ({ forAnyone, order }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const person = useFormField('user_id');
  const { values } = useFormikContext();
  const { value: entry } = readFormValues(newTimeEntrySchema, values);
  return (
    <Section icon="clock-time-four" title={t('timeSheet.entry')}>
      {forAnyone && <PersonSelect {...person} />}
      <FormDate name="date" label={t('timeSheet.date')} />
      <FieldRow minWidth={120}>
        <FormTime name="start" label={t('timeSheet.start')} />
        <FormTime
          name="end"
          label={t('timeSheet.end')}
          hint={values.end === '24:00' && t('timeSheet.midnight')}
          endsDay
        />
      </FieldRow>
      <FormText name="break_min" label={t('timeSheet.break')} selectTextOnFocus />
      <OrderLinkField personId={person.value} initialOrder={order} />
      <ValueRow
        bold
        label={t('timeSheet.worked')}
        value={entry && format.duration(workedMinutes(entry))}
      />
    </Section>
  );
};

const EntryForm = ({ navigation, params, order }) => {
  const { t } = useTranslation();
  const { user, company } = useSession();
  const today = useToday();
  const worker = order?.assignee && !isProvider(order.assignee) ? order.assignee.id : undefined;
  const [start] = useState(() => ({
    user_id: (isManager(user) && (params.userId ?? worker)) || user.id,
    date: isCalendarDate(params.date) ? params.date : today,
    start: '',
    end: '',
    break_min: '0',
    order_id: order?.id,
    ...(order && timeFromOrder(order, company.time_zone)),
  }));
  const { add } = useTimeEntries({ date: start.date, userId: start.user_id });

  const save = async (entry) => {
    await add(entry).catch(blameField('time_overlap', 'start'));
    showToast(t('common.saved'));
    // The sheet turns to the entry's week and person, so that the entry is in sight.
    if (navigation.getState().routes.at(-2)?.name !== ROUTES.TimeSheet) return navigation.goBack();
    return navigation.popTo(ROUTES.TimeSheet, { date: entry.date, userId: entry.user_id });
  };

  return (
    <Form schema={newTimeEntrySchema} initialValues={start} onSubmit={save}>
      <Screen title={t('timeSheet.new')} footer={<FormSubmit />}>
        <EntryFields forAnyone={isManager(user)} order={order} />
      </Screen>
    </Form>
  );
};

/** With an `orderId`, the entry is linked to that order and filled in from its times. */
const TimeEntryEditorScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const { order, error, refresh } = useOrder(params.orderId);
  if (order || !params.orderId) {
    return <EntryForm navigation={navigation} params={params} order={order} />;
  }
  return (
    <Screen title={t('timeSheet.new')}>
      <LoadState error={error} onRetry={refresh} />
    </Screen>
  );
};

export default TimeEntryEditorScreen;
