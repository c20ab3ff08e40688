import { object } from 'yup';
import { LIMITS } from '../limits.js';
import { date, filter, flag, text, wholeNumber } from './fields.js';
import { faultIn } from './validate.js';

export const pageQuery = object({
  limit: filter(wholeNumber(1, LIMITS.pageSize)),
  cursor: filter(text(4000)),
});

export const searchQuery = pageQuery.shape({ q: filter(text(LIMITS.searchLength)) });

/** For records that can be deactivated. Without `active`, a list holds both kinds. */
export const directoryQuery = searchQuery.shape({ active: filter(flag()) });

export const periodFilters = { from: filter(date()), to: filter(date()) };

export const periodRule = ({ from, to }) => from > to && faultIn('to', 'period_reversed');
