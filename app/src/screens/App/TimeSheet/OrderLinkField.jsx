import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormField } from '../../../components/molecules/form/formContext';
import ListRow from '../../../components/molecules/ListRow';
import PickerButton from '../../../components/molecules/PickerButton';
import StatusChip from '../../../components/molecules/StatusChip';
import PickerSheet from '../../../components/organisms/PickerSheet';
import useOrdersToLink from '../../../hooks/useOrdersToLink';

const OrderPicker = ({ personId, onPick, onClose }) => {
  const { t } = useTranslation();
  const { list, setQuery } = useOrdersToLink(personId);
  return (
    <PickerSheet
      title={t('timeSheet.order.pick')}
      searchLabel={t('timeSheet.order.search')}
      onSearch={setQuery}
      debounced
      list={list}
      renderItem={(order) => (
        <ListRow
          title={order.number}
          subtitle={order.customer.name}
          right={<StatusChip status={order.status} />}
          onPress={() => onPick(order)}
        />
      )}
      empty={{ icon: 'clipboard-search-outline', title: t('timeSheet.order.none') }}
      onClose={onClose}
    />
  );
};

/** The form's optional `order_id`, picked from the person's own orders. */
const OrderLinkField = ({ personId, initialOrder }) => {
  const { t } = useTranslation();
  const { onChange, error } = useFormField('order_id');
  const [order, setOrder] = useState(initialOrder);
  const [isPicking, setPicking] = useState(false);
  const link = (picked) => {
    setOrder(picked);
    onChange(picked?.id ?? '');
    setPicking(false);
  };
  return (
    <>
      <PickerButton
        label={t('timeSheet.order.label')}
        text={order?.number}
        detail={order?.customer.name}
        placeholder={t('timeSheet.order.unlinked')}
        hint={t('common.optional')}
        error={error}
        onPress={() => setPicking(true)}
        onClear={() => link(undefined)}
      />
      {isPicking && (
        <OrderPicker personId={personId} onPick={link} onClose={() => setPicking(false)} />
      )}
    </>
  );
};

export default OrderLinkField;
