import { syncQuery } from '../../../domain/schemas/orders.js';
import { changesSince } from './changes.js';

export default [
  {
    route: 'GET /sync',
    access: 'signed_in',
    summary:
      'What changed since a cursor in the caller’s open orders, the stock and the price list',
    query: syncQuery,
    handle: (context, { query }) => changesSince(context, query),
  },
];
