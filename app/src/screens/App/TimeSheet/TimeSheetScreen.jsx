import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCalendarDate } from '../../../../../domain/calendar.js';
import { isManager } from '../../../../../domain/roles.js';
import ConfirmDialog from '../../../components/molecules/ConfirmDialog';
import LoadState from '../../../components/molecules/LoadState';
import Notice from '../../../components/molecules/Notice';
import Screen from '../../../components/molecules/Screen';
import SectionNote from '../../../components/molecules/SectionNote';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { showToast } from '../../../helpers/toasts';
import useSession from '../../../hooks/useSession';
import useTimeEntries from '../../../hooks/useTimeEntries';
import useToday from '../../../hooks/useToday';
import layoutStyles from '../../../styles/layoutStyles';
import Day from './Day';
import PersonSelect from './PersonSelect';
import WeekHeading from './WeekHeading';

const CancelDialog = ({ entry, onCancel, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const cancel = async () => {
    await onCancel(entry);
    showToast(t('timeSheet.cancel.done'));
  };
  return (
    <ConfirmDialog
      danger
      title={t('timeSheet.cancel.title')}
      text={t('timeSheet.cancel.text', {
        day: format.day(entry.date),
        start: entry.start,
        end: entry.end,
      })}
      confirmLabel={t('timeSheet.cancel.confirm')}
      cancelLabel={t('timeSheet.cancel.keep')}
      onConfirm={cancel}
      onClose={onClose}
    />
  );
};

const TimeSheetScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const { user } = useSession();
  const today = useToday();
  const [cancelling, setCancelling] = useState(null);
  const date = isCalendarDate(params.date) ? params.date : today;
  const userId = (isManager(user) && params.userId) || user.id;
  const sheet = useTimeEntries({ date, userId });
  const { week, entries, isWhole } = sheet;
  const isThisWeek = today >= week.from && today <= week.to;
  const add = (day) => navigation.navigate(ROUTES.TimeEntryEditor, { userId, date: day });
  const toThisWeek = {
    icon: 'calendar-today',
    label: t('timeSheet.thisWeek'),
    onPress: () => navigation.setParams({ date: undefined }),
  };

  return (
    <Screen
      title={t('common.screens.TimeSheet')}
      actions={[!isThisWeek && toThisWeek]}
      onRefresh={sheet.refresh}
      mainAction={{
        icon: 'plus',
        label: t('timeSheet.add'),
        onPress: () => add(isThisWeek ? today : week.from),
      }}
    >
      {isManager(user) && (
        <PersonSelect value={userId} onChange={(id) => navigation.setParams({ userId: id })} />
      )}
      {!isWhole && !sheet.loading && !sheet.error && (
        <Notice kind="warning" text={t('timeSheet.onlyUnsent')} />
      )}
      <View style={layoutStyles.card}>
        <WeekHeading
          week={week}
          minutes={isWhole ? sheet.minutes : null}
          onMove={(day) => navigation.setParams({ date: day })}
        />
        {isWhole && entries.length === 0 && <SectionNote>{t('timeSheet.empty')}</SectionNote>}
        {sheet.loading || sheet.error ? (
          <LoadState error={sheet.error} onRetry={sheet.refresh} />
        ) : (
          sheet.days.map((day) => (
            <Day
              key={day.date}
              {...day}
              isToday={day.date === today}
              onAdd={() => add(day.date)}
              onCancel={setCancelling}
              onOpenRefused={() => navigation.navigate(ROUTES.NeedsAttention)}
            />
          ))
        )}
      </View>
      {cancelling && (
        <CancelDialog
          entry={cancelling}
          onCancel={sheet.cancel}
          onClose={() => setCancelling(null)}
        />
      )}
    </Screen>
  );
};

export default TimeSheetScreen;
