import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/atoms/Button';
import Flag from '../../../components/atoms/Flag';
import Text from '../../../components/atoms/Text';
import Section from '../../../components/molecules/Section';
import { useFormat } from '../../../context/formatContext';
import { showError } from '../../../helpers/toasts';
import { entryTitle } from './syncWords';

const Entries = ({ entries, ...heading }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    entries.length > 0 && (
      <View accessible>
        <Flag {...heading} />
        {entries.map((entry) => (
          <Text key={entry.id} selectable>
            {[entryTitle(entry, t, format), entry.details.text].filter(Boolean).join(': ')}
          </Text>
        ))}
      </View>
    )
  );
};

/** Everything that came too late for one order, and what became of it. */
const LateWork = ({ work: { number, order, entries }, onDismiss }) => {
  const { t } = useTranslation();
  const kept = entries.filter((entry) => entry.status === 'kept_aside');
  const lost = entries.filter((entry) => !kept.includes(entry));
  return (
    <Section icon="alert" title={t(`sync.gone.${order?.status ?? 'reassigned'}`, { number })}>
      {order && (
        <Text color="muted">
          {[order.customer.name, order.cancel_reason].filter(Boolean).join(' · ')}
        </Text>
      )}
      <Entries icon="tray-arrow-down" color="info" label={t('sync.late.kept')} entries={kept} />
      <Entries icon="cloud-alert" color="warning" label={t('sync.late.lost')} entries={lost} />
      <Button label={t('sync.gotIt')} onPress={() => onDismiss().catch(showError)} />
    </Section>
  );
};

export default LateWork;
