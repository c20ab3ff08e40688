import { object } from 'yup';
import { MANUAL_MOVEMENT_REASONS } from '../stock.js';
import {
  blankable,
  choice,
  flag,
  id,
  name,
  note,
  omissible,
  optional,
  price,
  required,
  stockDelta,
  stockLevel,
} from './fields.js';
import { directoryQuery } from './lists.js';
import { faultIn } from './validate.js';

const serviceFields = object({ name: required(name()), price: required(price()) });

export const newServiceSchema = serviceFields.shape({ id: omissible(id()) });

export const serviceChangeSchema = serviceFields.partial().shape({ active: omissible(flag()) });

const stockItemFields = object({
  sku: required(name()),
  name: required(name()),
  unit: required(name()),
  min_qty: required(stockLevel()),
  price: required(price()),
});

/** `qty` is the opening stock, booked as a receipt. */
export const newStockItemSchema = stockItemFields.shape({
  id: omissible(id()),
  qty: optional(stockLevel()),
});

export const stockItemChangeSchema = stockItemFields.partial().shape({ active: omissible(flag()) });

export const stockQuery = directoryQuery.shape({ low: omissible(flag()) });

export const newMovementSchema = object({
  id: omissible(id()),
  delta: required(stockDelta()),
  reason: required(choice(MANUAL_MOVEMENT_REASONS)),
  note: blankable(note()),
}).meta({
  rules: ({ reason, delta }) =>
    reason === 'receipt' && delta.startsWith('-') && faultIn('delta', 'not_positive'),
});
