import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button';
import Flag from '../../../components/atoms/Flag';
import Text from '../../../components/atoms/Text';
import EmptyState from '../../../components/molecules/EmptyState';
import ListRow from '../../../components/molecules/ListRow';
import Notice from '../../../components/molecules/Notice';
import Screen from '../../../components/molecules/Screen';
import Section from '../../../components/molecules/Section';
import { useFormat } from '../../../context/formatContext';
import { ROUTES } from '../../../data/routes';
import { problemText } from '../../../helpers/problemText';
import useAttention from '../../../hooks/useAttention';
import useOfficeChanges from '../../../hooks/useOfficeChanges';
import useSynced from '../../../hooks/useSynced';
import useSyncStatus from '../../../hooks/useSyncStatus';
import LateWork from './LateWork';
import OrderChangesNotice from './OrderChangesNotice';
import RefusedEntry from './RefusedEntry';
import { entrySubtitle, entryTitle, lastSyncText } from './syncWords';

const SyncNow = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastSyncAt } = useSyncStatus();
  const { refresh } = useSynced();
  const [isSyncing, setSyncing] = useState(false);
  const sync = () => {
    setSyncing(true);
    refresh().finally(() => setSyncing(false));
  };
  return (
    <>
      <Text variant="small" color="muted" center>
        {lastSyncText(lastSyncAt, t, format)}
      </Text>
      <Button
        kind="outlined"
        icon="sync"
        label={t('sync.syncNow')}
        loading={isSyncing}
        onPress={sync}
      />
    </>
  );
};

const NeedsAttentionScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { lateWork, refused, waiting, signedOrders, ...attention } = useAttention();
  const { isOnDevice, isHeldUp, retry, dismiss, dismissLateWork } = attention;
  const officeChanges = useOfficeChanges();
  const changedOrderIds = Object.keys(officeChanges.notices).filter(
    (id) => !lateWork.some((work) => work.id === id),
  );
  const { isStorageFull } = useSyncStatus();
  const openOrder = (id) => navigation.navigate(ROUTES.Order, { id });
  const isSettled = [lateWork, refused, waiting, signedOrders, changedOrderIds].every(
    (list) => !list.length,
  );

  return (
    <Screen title={t('common.screens.NeedsAttention')} footer={<SyncNow />}>
      {isStorageFull && <Notice kind="warning" text={t('sync.storageFull')} />}
      {isSettled && (
        <EmptyState icon="cloud-check" title={t('sync.allSent')} text={t('sync.allSentHint')} />
      )}
      {lateWork.map((work) => (
        <LateWork
          key={work.id}
          work={work}
          onDismiss={() => dismissLateWork(work).then(() => officeChanges.dismiss(work.id))}
        />
      ))}
      {refused.length > 0 && (
        <Section flush icon="alert" title={t('sync.refused')}>
          {refused.map((entry) => (
            <RefusedEntry
              key={entry.id}
              entry={entry}
              onRetry={(corrections) => retry(entry.id, corrections)}
              onDismiss={() => dismiss(entry.id)}
              onOpenOrder={isOnDevice(entry.orderId) && (() => openOrder(entry.orderId))}
            />
          ))}
        </Section>
      )}
      {signedOrders.length > 0 && (
        <Section flush icon="draw" title={t('sync.signed')}>
          {signedOrders.map(({ id, number, customer, finish }) => (
            <ListRow
              key={id}
              title={`${number} · ${customer.name}`}
              subtitle={
                finish.state === 'refused'
                  ? problemText(finish.error)
                  : t(`sync.finish.${finish.state}`)
              }
              onPress={() => openOrder(id)}
            />
          ))}
        </Section>
      )}
      {changedOrderIds.length > 0 && (
        <Section icon="swap-horizontal" title={t('sync.changed')}>
          {changedOrderIds.map((id) => (
            <OrderChangesNotice key={id} orderId={id} />
          ))}
        </Section>
      )}
      {waiting.length > 0 && (
        <Section flush icon="cloud-upload" title={t('sync.waiting')}>
          {waiting.map((entry) => (
            <ListRow
              key={entry.id}
              title={entryTitle(entry, t, format)}
              subtitle={entrySubtitle(entry, t, format)}
            >
              {isHeldUp(entry) && (
                <Flag icon="alert" color="warning" label={t('sync.finish.blocked')} />
              )}
            </ListRow>
          ))}
        </Section>
      )}
    </Screen>
  );
};

export default NeedsAttentionScreen;
