import { LINE_FIELDS } from '../../../domain/lines.js';

export const lineName = (kind, line, t) => (kind === 'travel' ? t('work.travel.trip') : line.name);

/** "2 pc", or only "2" for a service, which has no unit. */
export const withUnit = (quantity, unit, format) =>
  [format.number(quantity), unit].filter(Boolean).join('\u00a0');

export const lineUnit = (kind, line) => (kind === 'travel' ? 'km' : line.unit);

/** "€15.00 / pc" */
export const unitPrice = (price, unit, format) =>
  [format.rate(price), unit].filter(Boolean).join(' / ');

/** "2 pc × €15.00" */
export const lineArithmetic = (kind, line, format) => {
  const { quantity, price } = LINE_FIELDS[kind];
  return `${withUnit(line[quantity], lineUnit(kind, line), format)} × ${format.rate(line[price])}`;
};
