import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { newOrderSchema } from '../../../../../../domain/schemas/orders.js';
import FieldRow from '../../../../components/molecules/FieldRow';
import Form from '../../../../components/molecules/form/Form';
import FormSubmit from '../../../../components/molecules/form/FormSubmit';
import Screen from '../../../../components/molecules/Screen';
import { ROUTES } from '../../../../data/routes';
import { soleDevice } from '../../../../helpers/soleDevice';
import { showToast } from '../../../../helpers/toasts';
import { useSaveOrder } from '../../../../hooks/useOrderEditor';
import useToday from '../../../../hooks/useToday';
import layoutStyles from '../../../../styles/layoutStyles';
import AssignmentSection from './AssignmentSection';
import JobSection from './JobSection';
import SiteSection from './SiteSection';

const startingSite = ({ customer, device }) => ({
  customer,
  device: device ?? (customer && soleDevice(customer)),
});

const startingValues = (order, site, today) => ({
  customer_id: site.customer?.id,
  device_id: site.device?.id,
  description: order?.description,
  priority: order?.priority ?? 'normal',
  due_date: order?.due_date ?? today,
  assignee_id: order?.assignee_id ?? null,
  is_warranty: order?.is_warranty ?? false,
  parts_allowed: order?.parts_allowed ?? false,
});

const OrderForm = ({ title, start }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { order } = start;
  const [site, setSite] = useState(() => startingSite(start));
  const [before] = useState(() => startingValues(order, site, today));
  const save = useSaveOrder(order?.id);

  const submit = async (values) => {
    const { id, number, assignee } = await save(values, before);
    const open = {
      label: t('orders.editor.open'),
      onPress: () => navigation.navigate(ROUTES.Order, { id }),
    };
    if (order) showToast(t('common.saved'));
    else if (!assignee) showToast(t('orders.editor.drafted', { number }), { action: open });
    else {
      const text = t('orders.reassign.done', { count: 1, number, name: assignee.name });
      showToast(text, { action: open });
    }
    navigation.goBack();
  };

  return (
    <Form schema={newOrderSchema} initialValues={before} onSubmit={submit}>
      <Screen wide title={title} subtitle={order?.number} footer={<FormSubmit icon="check" />}>
        <FieldRow minWidth={400} gap="lg">
          <View style={layoutStyles.stack}>
            <SiteSection order={order} site={site} onChange={setSite} />
            <JobSection />
          </View>
          <AssignmentSection order={order} device={site.device} />
        </FieldRow>
      </Screen>
    </Form>
  );
};

export default OrderForm;
