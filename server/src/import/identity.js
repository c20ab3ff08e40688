import { hash } from 'node:crypto';
import { v4 as uuidOf } from 'uuid';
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
export const importedId = (...keys) =>
  uuidOf({ random: hash('sha256', keys.join('\n'), 'buffer') });

/** It begins as its owner's does, so that both fall on neighbouring pages when stored in order. */
export const importedPartId = (ownerId, key) =>
  ownerId.slice(0, 4) + importedId(ownerId, key).slice(4);
