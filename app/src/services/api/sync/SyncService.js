import { LONG_TIMEOUT_MS } from '../../../utils/httpClient';
import { get } from '../requests';

const SyncService = {
  /** A first sync is large, and so may be one that has just timed out. Both get longer. */
  changes: ({ cursor, watch, hasJustFailed }) => ({
    ...get('/sync', { cursor, watch: watch.join(',') }),
    ...((!cursor || hasJustFailed) && { timeout: LONG_TIMEOUT_MS }),
  }),
};

export default SyncService;
