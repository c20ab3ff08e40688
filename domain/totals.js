import Big from 'big.js';
import { sum, toMoney } from './decimal.js';

const ONE_PERCENT = Big('0.01');

/** Each line is rounded to cents on its own, so that the printed lines add up. */
export const lineAmount = (quantity, price) => toMoney(Big(quantity).times(price));

/** VAT is rounded once, on the subtotal. Under warranty the customer pays nothing. */
export const totalsFromSubtotal = (subtotal, vatRate, isWarranty) => {
  const net = Big(subtotal);
  const charged = isWarranty ? Big(0) : net;
  const vat = toMoney(charged.times(vatRate).times(ONE_PERCENT));
  return { subtotal: toMoney(net), vat, total: toMoney(charged.plus(vat)) };
};

/** The three terms of the subtotal, from an order's `parts`, `services` and `travel`. */
export const subtotalsByKind = ({ parts, services, travel }) => {
  const pricedSum = (lines) => sum(lines.map((line) => lineAmount(line.qty, line.unit_price)));
  return {
    parts: toMoney(pricedSum(parts)),
    services: toMoney(pricedSum(services)),
    travel: toMoney(sum(travel.map((trip) => lineAmount(trip.km, trip.rate)))),
  };
};

/** `subtotal`, `vat` and `total` of an order with its lines, `vat_rate` and `is_warranty`. */
export const orderTotals = (order) =>
  totalsFromSubtotal(sum(Object.values(subtotalsByKind(order))), order.vat_rate, order.is_warranty);
