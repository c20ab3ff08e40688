import { orderQuery } from '../../../domain/schemas/orders.js';
import { validate } from '../../../domain/schemas/validate.js';

const FILTER_NAMES = Object.keys(orderQuery.fields).filter(
  (name) => name !== 'limit' && name !== 'cursor',
);

/**
 * The sound `filters` among a route's params, and the `problems` of the rest. An address can be
 * edited by hand, and a date is unsound for as long as it is half typed.
 */
export const readOrderFilters = (params = {}) => {
  const given = FILTER_NAMES.filter((name) => params[name]).map((name) => [name, params[name]]);
  const { problems = {} } = validate(orderQuery, Object.fromEntries(given));
  return { filters: Object.fromEntries(given.filter(([name]) => !problems[name])), problems };
};

export const NO_FILTERS = Object.fromEntries(FILTER_NAMES.map((name) => [name, undefined]));
