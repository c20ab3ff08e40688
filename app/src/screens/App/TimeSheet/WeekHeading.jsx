import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../../../../domain/calendar.js';
import IconButton from '../../../components/atoms/IconButton';
import Text from '../../../components/atoms/Text';
import { useFormat } from '../../../context/formatContext';
import layoutStyles from '../../../styles/layoutStyles';
import theme from '../../../themes/theme';

/** The week's dates and total, between the ways to its neighbours. `minutes` is absent until known. */
const WeekHeading = ({ week, minutes, onMove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const step = (days, icon, label) => (
    <IconButton
      icon={icon}
      color="onDark"
      label={t(label)}
      onPress={() => onMove(addDays(week.from, days))}
    />
  );
  return (
    <View style={styles.band}>
      {step(-7, 'chevron-left', 'timeSheet.previousWeek')}
      <View style={layoutStyles.fill}>
        <Text variant="small" color="onDark" center>
          {`${format.date(week.from)} – ${format.date(week.to)}`}
        </Text>
        <Text variant="title" color="onDark" center aria-live="polite">
          {t('timeSheet.weekTotal', { total: minutes == null ? '—' : format.duration(minutes) })}
        </Text>
      </View>
      {step(7, 'chevron-right', 'timeSheet.nextWeek')}
    </View>
  );
};

const styles = StyleSheet.create({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: theme.space.md,
    backgroundColor: theme.colors.primary,
  },
});

export default WeekHeading;
