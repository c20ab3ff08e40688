import { useTranslation } from 'react-i18next';
import { PRIORITIES } from '../../../../../../domain/orderStatus.js';
import FormChoice from '../../../../components/molecules/form/FormChoice';
import FormText from '../../../../components/molecules/form/FormText';
import Section from '../../../../components/molecules/Section';

const JobSection = () => {
  const { t } = useTranslation();
  const priorities = PRIORITIES.map((priority) => ({
    value: priority,
    label: t(`common.priority.${priority}`),
    icon: priority === 'urgent' ? 'flag' : undefined,
  }));
  return (
    <Section title={t('orders.editor.job')} icon="wrench">
      <FormText name="description" label={t('orders.editor.description')} multiline />
      <FormChoice name="priority" label={t('orders.filter.priority')} options={priorities} />
    </Section>
  );
};

export default JobSection;
