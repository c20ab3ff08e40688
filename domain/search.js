// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = { ł: 'l', đ: 'd', ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe', ı: 'i', ς: 'σ' };

/** Text without case, accents or punctuation, so that `čović` finds `COVIC` and `ab12` finds `AB-12`. */
const fold = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[łđøßæœıς]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/[^\p{L}\p{N}\s]/gu, '');

/** The folded words of a query. A record matches when its search text holds every one. */
export const searchWords = (query) => fold(query).split(/\s+/).filter(Boolean);

export const searchText = (values) => searchWords(values.filter(Boolean).join(' ')).join(' ');

export const matchesSearch = (text, words) => words.every((word) => text.includes(word));

// People space phone numbers and serials as they please.
const unspaced = (value) => value?.replace(/\s/g, '');

const customerValues = (customer) => [
  customer.name,
  unspaced(customer.phone),
  customer.address,
  customer.email,
];

const deviceValues = (device) => [
  device.make,
  device.model,
  unspaced(device.serial),
  device.site_address,
];

export const customerSearchText = (customer, devices) =>
  searchText([...customerValues(customer), ...devices.flatMap(deviceValues)]);

export const deviceSearchText = (device) => searchText(deviceValues(device));

export const orderSearchText = ({ number, description, customer, device }) =>
  searchText([number, ...customerValues(customer), ...deviceValues(device), description]);

export const stockSearchText = (item) => searchText([item.name, unspaced(item.sku)]);
