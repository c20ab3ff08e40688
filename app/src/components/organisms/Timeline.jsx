import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../context/formatContext';
import { describeEvent } from '../../helpers/timelineText';
import theme from '../../themes/theme';
import Flag from '../atoms/Flag';
import Icon from '../atoms/Icon';
import Text from '../atoms/Text';
import LatestFew from '../molecules/LatestFew';
import Section from '../molecules/Section';

const Event = ({ event, isLast }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, text, warnings } = describeEvent(event, { t, format });
  return (
    <View style={styles.event}>
      <View style={styles.rail}>
        <View style={styles.dot}>
          <Icon name={icon} size={16} />
        </View>
        {!isLast && <View style={styles.thread} />}
      </View>
      <View accessible style={[styles.words, !isLast && styles.spaced]}>
        <Text variant="small">{text}</Text>
        {warnings.map((warning) => (
          <Flag key={warning} icon="alert" color="warning" label={warning} />
        ))}
        <Text variant="caption" color="muted">
          {`${event.user_name} · ${format.instant(event.at)}`}
        </Text>
      </View>
    </View>
  );
};

/** Who changed what on an order, and when, newest first. */
const Timeline = ({ events }) => {
  const { t } = useTranslation();
  return (
    <Section icon="timeline-clock" title={t('work.timeline.title')}>
      <View>
        <LatestFew items={[...events].reverse()} count={6}>
          {(event, index, shown) => (
            <Event key={event.id} event={event} isLast={index === shown.length - 1} />
          )}
        </LatestFew>
      </View>
    </Section>
  );
};

const { colors, space } = theme;

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: { padding: space.xs, borderRadius: theme.radius.pill, backgroundColor: colors.selected },
  thread: { flex: 1, width: 2, backgroundColor: colors.selected },
  words: { flex: 1, paddingTop: space.xs / 2 },
  spaced: { paddingBottom: space.md },
});

export default Timeline;
