import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/molecules/EmptyState';
import LoadState from '../../../components/molecules/LoadState';
import useOfficeChanges from '../../../hooks/useOfficeChanges';

/** Stands in for an order that is still loading, could not be loaded, or was just taken away. */
const MissingOrder = ({ id, error, onRetry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { notices, dismiss } = useOfficeChanges();
  const notice = notices[id];
  if (!error || !notice?.isGone) return <LoadState error={error} onRetry={onRetry} />;

  const leave = () => {
    navigation.goBack();
    dismiss(id);
  };
  return (
    <EmptyState
      icon="account-switch"
      title={t('work.reassigned.title', { number: notice.number })}
      text={t('work.reassigned.text')}
      action={{ label: t('sync.gotIt'), onPress: leave }}
    />
  );
};

export default MissingOrder;
