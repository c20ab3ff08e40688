import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button';
import FieldRow from '../../../components/molecules/FieldRow';
import MovementDialog from './MovementDialog';

/** The two ways in which a manager changes a quantity. */
const MovementButtons = ({ item, receiptKind = 'primary' }) => {
  const { t } = useTranslation();
  const [reason, setReason] = useState(null);
  return (
    <>
      <FieldRow minWidth={120}>
        <Button
          kind="outlined"
          icon="plus-minus-variant"
          label={t('warehouse.movement.adjustment.action')}
          onPress={() => setReason('adjustment')}
        />
        <Button
          kind={receiptKind}
          icon="tray-arrow-down"
          label={t('warehouse.movement.receipt.action')}
          onPress={() => setReason('receipt')}
        />
      </FieldRow>
      {reason && <MovementDialog item={item} reason={reason} onClose={() => setReason(null)} />}
    </>
  );
};

export default MovementButtons;
