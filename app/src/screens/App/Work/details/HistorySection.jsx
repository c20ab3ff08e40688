import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Icon from '../../../../components/atoms/Icon';
import Text from '../../../../components/atoms/Text';
import LatestFew from '../../../../components/molecules/LatestFew';
import ListRow from '../../../../components/molecules/ListRow';
import Section from '../../../../components/molecules/Section';
import SectionNote from '../../../../components/molecules/SectionNote';
import { useFormat } from '../../../../context/formatContext';
import { ROUTES } from '../../../../data/routes';
import { recordParams } from '../../Documents/recordParams';

/** The device's other completed orders. Their notes are on the phone, so they read without a signal. */
const HistorySection = ({ visits }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Section flush icon="history" title={t('customers.history.title')}>
      {visits.length === 0 && <SectionNote>{t('work.job.noHistory')}</SectionNote>}
      <LatestFew items={visits} count={3}>
        {(visit) => (
          <ListRow
            key={visit.id}
            title={visit.description}
            subtitle={`${visit.number} · ${format.instant(visit.completed_at)}`}
            right={<Icon name="file-document-outline" />}
            accessibilityHint={t('work.actions.record')}
            onPress={() => navigation.navigate(ROUTES.Document, recordParams(visit))}
          >
            {Boolean(visit.work_note) && <Text variant="small">{visit.work_note}</Text>}
          </ListRow>
        )}
      </LatestFew>
    </Section>
  );
};

export default HistorySection;
