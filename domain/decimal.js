import Big from 'big.js';

export const MONEY_PLACES = 2;
export const QUANTITY_PLACES = 3;

/** Money as it is paid and printed: two decimals, rounded half up. */
export const toMoney = (value) => Big(value).toFixed(MONEY_PLACES, Big.roundHalfUp);

/** A quantity, distance or percentage, without trailing zeros. */
export const toQuantity = (value) => Big(value).round(QUANTITY_PLACES, Big.roundHalfUp).toFixed();

/** A price per km: reads like money, and keeps a third decimal where it has one. */
export const toRate = (value) =>
  Big(value).toFixed(Math.max(MONEY_PLACES, decimalPlaces(value)), Big.roundHalfUp);

export const decimalPlaces = (value) => Big(value).toFixed().split('.')[1]?.length ?? 0;

export const sum = (values) => values.reduce((total, value) => total.plus(value), Big(0));
