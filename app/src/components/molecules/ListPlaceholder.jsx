import EmptyState from './EmptyState';
import LoadState from './LoadState';

/** What a `list` without rows shows: its spinner, its error, or the EmptyState with the props `empty`. */
const ListPlaceholder = ({ list: { loading, error, refresh }, empty }) =>
  loading || error ? <LoadState error={error} onRetry={refresh} /> : <EmptyState {...empty} />;

export default ListPlaceholder;
