import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/atoms/Button';
import Text from '../../../components/atoms/Text';
import ListRow from '../../../components/molecules/ListRow';
import Section from '../../../components/molecules/Section';
import SectionNote from '../../../components/molecules/SectionNote';
import { useFormat } from '../../../context/formatContext';
import theme from '../../../themes/theme';

const Visit = ({ order, onOpen, onOpenPdf }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const price = order.is_warranty ? t('common.underWarranty') : format.money(order.total);
  return (
    <View style={styles.visit}>
      <ListRow
        title={order.number}
        subtitle={[format.instant(order.completed_at), order.assignee.name, price].join(' · ')}
        right={null}
        onPress={() => onOpen(order)}
        style={styles.summary}
      >
        <Text variant="small" numberOfLines={3}>
          {order.work_note || order.description}
        </Text>
      </ListRow>
      <Button
        kind="text"
        icon="file-document-outline"
        label="PDF"
        aria-label={t('customers.history.pdf', { number: order.number })}
        onPress={() => onOpenPdf(order)}
      />
    </View>
  );
};

/** A device's completed orders, newest first, each with its service record. */
const ServiceHistory = ({ orders, seesAll, ...handlers }) => {
  const { t } = useTranslation();
  return (
    <Section flush icon="history" title={t('customers.history.title')}>
      {orders.length === 0 && (
        <SectionNote>
          {t(seesAll ? 'customers.history.none' : 'customers.history.noneOfYours')}
        </SectionNote>
      )}
      {orders.map((order) => (
        <Visit key={order.id} order={order} {...handlers} />
      ))}
    </Section>
  );
};

const styles = StyleSheet.create({
  visit: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.divider,
  },
  summary: { flex: 1, paddingRight: 0, borderBottomWidth: 0 },
});

export default ServiceHistory;
