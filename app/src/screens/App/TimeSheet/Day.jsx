import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Flag from '../../../components/atoms/Flag';
import IconButton from '../../../components/atoms/IconButton';
import Text from '../../../components/atoms/Text';
import ListRow from '../../../components/molecules/ListRow';
import { useFormat } from '../../../context/formatContext';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';

const UNSENT_LOOKS = {
  waiting: { icon: 'cloud-upload-outline', color: 'muted' },
  refused: { icon: 'alert-circle', color: 'danger' },
};

const Entry = ({ entry, onCancel, onOpenRefused }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { start, end, syncState } = entry;
  const facts = [
    format.duration(entry.minutes),
    entry.break_min > 0 && t('timeSheet.breakOf', { minutes: entry.break_min }),
    entry.order_number,
  ];
  const cancel = (
    <IconButton
      icon="close-circle-outline"
      color="muted"
      label={t('timeSheet.cancel.action', { start, end })}
      onPress={() => onCancel(entry)}
    />
  );
  return (
    <ListRow
      title={`${start}–${end}`}
      subtitle={facts.filter(Boolean).join(' · ')}
      right={syncState === 'refused' ? undefined : cancel}
      onPress={syncState === 'refused' ? onOpenRefused : undefined}
      style={styles.entry}
    >
      {UNSENT_LOOKS[syncState] && (
        <Flag label={t(`timeSheet.${syncState}`)} {...UNSENT_LOOKS[syncState]} />
      )}
    </ListRow>
  );
};

const Day = ({ date, isToday, entries, minutes, onAdd, ...handlers }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.day(date);
  return (
    <>
      <View style={[styles.heading, isToday && styles.today]}>
        <Text bold color="primary" style={layoutStyles.fill}>
          {isToday ? `${name} · ${t('common.today')}` : name}
        </Text>
        {minutes > 0 && <Text bold>{format.duration(minutes)}</Text>}
        <IconButton icon="plus" label={t('timeSheet.addOn', { day: name })} onPress={onAdd} />
      </View>
      {entries.map((entry) => (
        <Entry key={entry.id} entry={entry} {...handlers} />
      ))}
    </>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
  today: { backgroundColor: colors.selected },
  entry: { paddingVertical: space.xs, paddingRight: space.xs },
});

export default Day;
