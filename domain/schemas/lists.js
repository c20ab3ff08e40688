import { object } from 'yup';
import { LIMITS } from '../limits.js';
import { date, flag, omissible, text, wholeNumber } from './fields.js';
import { faultIn } from './validate.js';

export const pageQuery = object({
  limit: omissible(wholeNumber(1, LIMITS.pageSize)),
  cursor: omissible(text(4000)),
});

export const searchQuery = pageQuery.shape({ q: omissible(text(LIMITS.searchLength)) });

/** For records that can be deactivated. Without `active`, a list holds both kinds. */
export const directoryQuery = searchQuery.shape({ active: omissible(flag()) });

export const periodFilters = { from: omissible(date()), to: omissible(date()) };

export const periodRule = ({ from, to }) => from > to && faultIn('to', 'period_reversed');
