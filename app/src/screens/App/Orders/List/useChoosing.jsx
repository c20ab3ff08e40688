import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../../../domain/orderStatus.js';
import Icon from '../../../../components/atoms/Icon';
import SelectionBar from './SelectionBar';

/**
 * Choosing orders to reassign. Gives the toolbar's action to `start`, and from then on `choosing`:
 * the Screen's `frame`, and `rowProps(order)`, which make a card or a row a checkbox.
 */
const useChoosing = (fetchAll) => {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(null);

  const rowProps = (order) => {
    const others = chosen.filter(({ id }) => id !== order.id);
    const isChosen = others.length < chosen.length;
    return {
      role: 'checkbox',
      'aria-checked': isChosen,
      mark: <Icon name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'} />,
      disabled: !isOpen(order) && !isChosen,
      onPress: () => setChosen(isChosen ? others : [...others, order]),
    };
  };

  return {
    start: {
      icon: 'account-switch',
      label: t('orders.select.start'),
      onPress: () => setChosen([]),
    },
    choosing: chosen && {
      rowProps,
      frame: {
        title: t('orders.select.count', { count: chosen.length }),
        leading: { icon: 'close', label: t('orders.select.stop'), onPress: () => setChosen(null) },
        footer: <SelectionBar chosen={chosen} fetchAll={fetchAll} onChange={setChosen} />,
      },
    },
  };
};

export default useChoosing;
