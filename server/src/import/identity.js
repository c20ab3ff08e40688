import { v5 as uuidFromName } from 'uuid';
import { searchText } from '../../../domain/search.js';
import { skuKey } from '../catalog/stockItems.js';

/** Letter case, spacing and punctuation do not make another record. `Flat 1-2` is not `Flat 12`. */
export const words = (text) =>
  text
    .toLowerCase()
    .replace(/[\s,.;:'’"()/-]+/g, ' ')
    .trim();

const keyOf = (...values) => values.map(words).join('|');

// Two records with one key are the same thing, whether they stand in a file or in the database.

export const customerKey = ({ name, address }) => keyOf(searchText([name]), address);

/** Within one customer. A serial without a digit is a note such as "unknown". */
export const deviceKey = ({ type, make, model, serial, site_address: site }) =>
  /\d/.test(serial)
    ? keyOf(make, serial.replace(/\s/g, ''))
    : keyOf(type, make, model, serial, site);

export const stockKey = ({ sku }) => skuKey(sku);

export const serviceKey = ({ name }) => name.toLowerCase().replace(/\s+/g, ' ');

/** An imported record's id follows from its key, so it is known again even after it was edited. */
export const importedId = (companyId, ...keys) => uuidFromName(keys.join('\n'), companyId);
