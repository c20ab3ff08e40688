import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTimeZone, wallClock } from '../../../../../domain/calendar.js';
import { useFormField } from '../../../components/molecules/form/formContext';
import ListRow from '../../../components/molecules/ListRow';
import PickerButton from '../../../components/molecules/PickerButton';
import PickerSheet from '../../../components/organisms/PickerSheet';
import { zoneName } from '../../../helpers/zoneName';
import { useTimeZones } from '../../../hooks/useSettings';

const ZonePicker = ({ current, onPick, onClose }) => {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const zones = useTimeZones(query);
  return (
    <PickerSheet
      title={t('settings.company.timeZone')}
      searchLabel={t('settings.company.zoneSearch')}
      onSearch={setQuery}
      autoFocus
      list={zones}
      renderItem={({ id, name, isOwn }) => (
        <ListRow
          title={name}
          subtitle={isOwn && t('settings.company.deviceZone')}
          right={isTimeZone(id) ? wallClock(id).time : null}
          selected={name === zoneName(current)}
          onPress={() => onPick(id)}
        />
      )}
      empty={{ icon: 'earth', title: t('common.noMatch'), text: t('settings.company.noZoneHint') }}
      onClose={onClose}
    />
  );
};

/** The form's `time_zone`. */
const TimeZoneField = () => {
  const { t } = useTranslation();
  const { value, onChange, error } = useFormField('time_zone');
  const [isPicking, setPicking] = useState(false);
  const pick = (zone) => {
    onChange(zone);
    setPicking(false);
  };
  return (
    <>
      <PickerButton
        label={t('settings.company.timeZone')}
        text={zoneName(value)}
        hint={t('settings.company.timeZoneHint')}
        error={error}
        onPress={() => setPicking(true)}
      />
      {isPicking && <ZonePicker current={value} onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
};

export default TimeZoneField;
