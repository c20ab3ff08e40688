import { useTranslation } from 'react-i18next';
import LoadState from '../../../../components/molecules/LoadState';
import Screen from '../../../../components/molecules/Screen';
import { useEditorStart } from '../../../../hooks/useOrderEditor';
import OrderForm from './OrderForm';

/** Edits the order `id`, or starts a new one, perhaps for a `customerId` or a `deviceId`. */
const OrderEditorScreen = ({ route }) => {
  const { t } = useTranslation();
  const params = route.params ?? {};
  const { data, error, refresh } = useEditorStart(params);
  const title = t(params.id ? 'orders.editor.edit' : 'orders.new');
  if (data) return <OrderForm title={title} start={data} />;
  return (
    <Screen title={title}>
      <LoadState error={error} onRetry={refresh} />
    </Screen>
  );
};

export default OrderEditorScreen;
