import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../../../domain/orderStatus.js';
import { isProvider, mayDrawParts } from '../../../../../../domain/roles.js';
import TitledNotice from '../../../../components/molecules/TitledNotice';
import { useFormat } from '../../../../context/formatContext';
import { withUnit } from '../../../../helpers/lineText';
import { shortageText } from '../../../../helpers/shortage';
import useStock from '../../../../hooks/useStock';
import JobCard from '../details/JobCard';
import { useOrderContext } from '../orderContext';
import TabBody from './TabBody';
import AddFromCatalog from './AddFromCatalog';
import OrderLines from './OrderLines';

const PartsTab = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { order, user, hasSidePanel } = useOrderContext();
  const { byId } = useStock();
  const mayAdd = isOpen(order) && mayDrawParts(user, order);

  const shortage = (itemId, extra) =>
    isOpen(order) && byId.has(itemId)
      ? shortageText(byId.get(itemId), order.parts, { t, format, extra })
      : undefined;

  const availability = (item) =>
    Number(item.available) > 0
      ? {
          text: t('work.parts.available', {
            quantity: withUnit(item.available, item.unit, format),
          }),
        }
      : { text: t('work.parts.noneAvailable'), isShort: true };

  return (
    <TabBody>
      {!hasSidePanel && <JobCard unfolds />}
      {mayAdd && (
        <AddFromCatalog
          kind="parts"
          useCatalog={useStock}
          availability={availability}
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
      {(mayAdd || !isProvider(user) || order.lines.parts.length > 0) && (
        <OrderLines kind="parts" readOnly={!mayAdd} warningFor={(line) => shortage(line.item_id)} />
      )}
    </TabBody>
  );
};

export default PartsTab;
