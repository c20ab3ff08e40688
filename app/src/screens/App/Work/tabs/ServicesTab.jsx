import { isOpen } from '../../../../../../domain/orderStatus.js';
import ScrollBody from '../../../../components/molecules/ScrollBody';
import usePriceList from '../../../../hooks/usePriceList';
import { useOrderContext } from '../orderContext';
import OrderNotices from '../OrderNotices';
import AddFromCatalog from './AddFromCatalog';
import OrderLines from './OrderLines';

const ServicesTab = () => {
  const { order } = useOrderContext();
  return (
    <ScrollBody>
      <OrderNotices />
      {isOpen(order) && <AddFromCatalog kind="services" useCatalog={usePriceList} />}
      <OrderLines kind="services" readOnly={!isOpen(order)} />
    </ScrollBody>
  );
};

export default ServicesTab;
