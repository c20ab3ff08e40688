import { LIMITS } from '../../../../../domain/limits.js';
import { get, post } from '../requests';

export const TIME_ENTRIES_PATH = '/time-entries';

const TimeEntryService = {
  /** One person's entries in a period short enough to fit one page. */
  list: (userId, { from, to }) =>
    get(TIME_ENTRIES_PATH, { user: userId, from, to, limit: LIMITS.pageSize }),
  create: (body) => post(TIME_ENTRIES_PATH, body),
  cancel: (id) => post(`${TIME_ENTRIES_PATH}/${id}/cancel`),
};

export default TimeEntryService;
