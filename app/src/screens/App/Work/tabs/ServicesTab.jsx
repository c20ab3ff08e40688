import { isOpen } from '../../../../../../domain/orderStatus.js';
import usePriceList from '../../../../hooks/usePriceList';
import { useOrderContext } from '../orderContext';
import TabBody from './TabBody';
import AddFromCatalog from './AddFromCatalog';
import OrderLines from './OrderLines';

const ServicesTab = () => {
  const { order } = useOrderContext();
  return (
    <TabBody>
      {isOpen(order) && <AddFromCatalog kind="services" useCatalog={usePriceList} />}
      <OrderLines kind="services" readOnly={!isOpen(order)} />
    </TabBody>
  );
};

export default ServicesTab;
