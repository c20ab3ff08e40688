import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../../../domain/orderStatus.js';
import { isProvider, mayDrawParts } from '../../../../../../domain/roles.js';
import TitledNotice from '../../../../components/molecules/TitledNotice';
import { useFormat } from '../../../../context/formatContext';
import { shortageText } from '../../../../helpers/shortage';
import useStock from '../../../../hooks/useStock';
import JobCard from '../details/JobCard';
import { useFromOrder, useOrderContext } from '../orderContext';
import TabBody from './TabBody';
import AddFromCatalog from './AddFromCatalog';
import OrderLines from './OrderLines';

const Parts = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { order, user } = useOrderContext();
  const parts = useFromOrder((whole) => whole.parts);
  const hasLines = useFromOrder(({ lines }) => lines.parts.length > 0);
  const { byId } = useStock();
  const mayAdd = isOpen(order) && mayDrawParts(user, order);

  const shortage = (itemId, extra) =>
    isOpen(order) && byId.has(itemId)
      ? shortageText(byId.get(itemId), parts, { t, format, extra })
      : undefined;

  return (
    <>
      {mayAdd && (
        <AddFromCatalog
          kind="parts"
          useCatalog={useStock}
          warningOnAdding={(item) => shortage(item.id, 1)}
        />
      )}
      {isOpen(order) && !mayAdd && (
        <TitledNotice
          icon="lock"
          title={t('work.parts.locked')}
          text={t('work.parts.lockedReason')}
        />
      )}
      {(mayAdd || !isProvider(user) || hasLines) && (
        <OrderLines kind="parts" readOnly={!mayAdd} warningFor={(line) => shortage(line.item_id)} />
      )}
    </>
  );
};

const PartsTab = () => {
  const { hasSidePanel } = useOrderContext();
  return (
    <TabBody>
      {!hasSidePanel && <JobCard unfolds />}
      <Parts />
    </TabBody>
  );
};

export default PartsTab;
