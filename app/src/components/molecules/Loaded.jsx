import LoadState from './LoadState';

/** Calls `children` with a query's data once it is there. */
const Loaded = ({ query: { data, error, refresh }, children }) =>
  data ? children(data) : <LoadState error={error} onRetry={refresh} />;

export default Loaded;
