import { useTranslation } from 'react-i18next';
import { isOpen } from '../../../../../../domain/orderStatus.js';
import Button from '../../../../components/atoms/Button';
import Text from '../../../../components/atoms/Text';
import Section from '../../../../components/molecules/Section';
import OrderStatement from '../../../../components/organisms/OrderStatement';
import AssignmentSection from '../details/AssignmentSection';
import JobCard from '../details/JobCard';
import JobDetails from '../details/JobDetails';
import { useFromOrder, useOrderContext } from '../orderContext';
import TabBody from './TabBody';

const WorkNoteSection = () => {
  const { t } = useTranslation();
  const { order, openDialog } = useOrderContext();
  const edit = { icon: 'pencil', label: t('work.note.edit'), onPress: () => openDialog('note') };
  if (!order.work_note && !isOpen(order)) return null;
  if (!order.work_note) {
    return <Button {...edit} kind="outlined" label={t('work.note.add')} />;
  }
  return (
    <Section icon="note-text" title={t('work.note.title')} action={isOpen(order) && edit}>
      <Text selectable>{order.work_note}</Text>
    </Section>
  );
};

const Statement = () => <OrderStatement order={useFromOrder((order) => order)} />;

const SummaryTab = () => {
  const { t } = useTranslation();
  const { order, isMine, manager, hasSidePanel, openDialog } = useOrderContext();
  return (
    <TabBody>
      {!hasSidePanel && !(isMine && isOpen(order)) && <JobCard />}
      {manager && <AssignmentSection />}
      <WorkNoteSection />
      <Section icon="calculator" title={t('work.totals.title')}>
        <Statement />
      </Section>
      {isOpen(order) && !order.hold_reason && (
        <Button
          kind="outlined"
          icon="pause"
          label={t('work.actions.hold')}
          onPress={() => openDialog('hold')}
        />
      )}
      {isOpen(order) && manager && (
        <Button
          kind="outlined"
          icon="cancel"
          label={t('work.actions.cancel')}
          onPress={() => openDialog('cancel')}
        />
      )}
      {!hasSidePanel && <JobDetails />}
    </TabBody>
  );
};

export default SummaryTab;
