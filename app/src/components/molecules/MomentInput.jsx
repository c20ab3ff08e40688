import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format as writeMoment } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useFormat } from '../../context/formatContext';
import Button from '../atoms/Button';
import Dialog from './Dialog';
import PickerButton from './PickerButton';

// The pickers work on a Date in the phone's own zone, which is read back in that same zone.
// Clock times stand on a day on which no zone changes its clocks.
const MODES = {
  date: { icon: 'calendar', pattern: 'yyyy-MM-dd', read: (date) => parseISO(date) },
  time: { icon: 'clock-outline', pattern: 'HH:mm', read: (time) => parseISO(`2001-01-10T${time}`) },
};

// Only a locale gives iOS the 24-hour clock that the rest of the app shows.
const LOCALE_OF_24_HOURS = 'en-GB';

/** The platform's picker for a `YYYY-MM-DD` date or an `HH:MM` time. */
const MomentInput = ({ mode, value, onChange, clearable, ...field }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState(null);
  const { icon, pattern, read } = MODES[mode];
  const commit = (moment) => {
    setDraft(null);
    onChange(writeMoment(moment, pattern));
  };
  const open = () => {
    const start = value ? read(value) : new Date();
    if (Platform.OS === 'ios') return setDraft(start);
    return DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      onValueChange: (_, moment) => commit(moment),
    });
  };
  return (
    <>
      <PickerButton
        {...field}
        icon={icon}
        text={value && mode === 'date' ? format.date(value) : value}
        onPress={open}
        onClear={clearable ? () => onChange('') : undefined}
      />
      {draft && (
        <Dialog title={field.label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="light"
            locale={mode === 'time' ? LOCALE_OF_24_HOURS : format.locale}
            value={draft}
            style={styles.wheels}
            onValueChange={(_, moment) => setDraft(moment)}
          />
          <Button label={t('common.done')} onPress={() => commit(draft)} />
        </Dialog>
      )}
    </>
  );
};

// The wheels have a width of their own, which is more than a small phone's dialog leaves.
const styles = StyleSheet.create({ wheels: { alignSelf: 'center' } });

export default MomentInput;
