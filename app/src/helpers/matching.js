import { matchesSearch, searchWords } from '../../../domain/search.js';

/** The items whose search text holds every word of the query. */
export const matching = (items, query, searchTextOf) => {
  const words = searchWords(query);
  return words.length ? items.filter((item) => matchesSearch(searchTextOf(item), words)) : items;
};
