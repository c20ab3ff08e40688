import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/atoms/Button';
import FieldRow from '../../../../components/molecules/FieldRow';
import { showError } from '../../../../helpers/toasts';
import ReassignSheet from '../ReassignSheet';

/** `onChange` gets the orders that are now chosen, or null once they have been reassigned. */
const SelectionBar = ({ chosen, fetchAll, onChange }) => {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  return (
    <>
      <FieldRow minWidth={130}>
        <Button
          kind="outlined"
          label={t('orders.select.all')}
          onPress={() => fetchAll().then(onChange, showError)}
        />
        <Button
          label={t('orders.select.reassign')}
          disabled={chosen.length === 0}
          onPress={() => setPicking(true)}
        />
      </FieldRow>
      {isPicking && (
        <ReassignSheet
          orders={chosen}
          onDone={() => onChange(null)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default SelectionBar;
