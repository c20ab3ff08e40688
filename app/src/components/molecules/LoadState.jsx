import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { problemText } from '../../helpers/problemText';
import theme from '../../themes/theme';
import Spinner from '../atoms/Spinner';
import EmptyState from './EmptyState';

/** Stands in for data that has not come: a spinner, or the `error` with a way to try again. */
const LoadState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  if (!error) return <Spinner style={styles.spinner} />;
  return (
    <EmptyState
      icon={error.code === 'unreachable' ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      text={problemText(error)}
      action={onRetry && { label: t('common.retry'), icon: 'refresh', onPress: () => onRetry() }}
    />
  );
};

const styles = StyleSheet.create({ spinner: { padding: theme.touch } });

export default LoadState;
