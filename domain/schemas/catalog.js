import { object } from 'yup';
import { MANUAL_MOVEMENT_REASONS } from '../stock.js';
import {
  blankable,
  choice,
  filter,
  flag,
  id,
  name,
  note,
  optional,
  price,
  required,
  stockDelta,
  stockLevel,
} from './fields.js';
import { directoryQuery } from './lists.js';
import { faultIn } from './validate.js';

const serviceFields = object({ name: required(name()), price: required(price()) });

export const newServiceSchema = serviceFields.shape({ id: id() });

export const serviceChangeSchema = serviceFields.partial().shape({ active: flag() });

const stockItemFields = object({
  sku: required(name()),
  name: required(name()),
  unit: required(name()),
  min_qty: required(stockLevel()),
  price: required(price()),
});

/** `qty` is the opening stock, booked as a receipt. */
export const newStockItemSchema = stockItemFields.shape({ id: id(), qty: optional(stockLevel()) });

export const stockItemChangeSchema = stockItemFields.partial().shape({ active: flag() });

export const stockQuery = directoryQuery.shape({ low: filter(flag()) });

export const newMovementSchema = object({
  id: id(),
  delta: required(stockDelta()),
  reason: required(choice(MANUAL_MOVEMENT_REASONS)),
  note: blankable(note()),
}).meta({
  rules: ({ reason, delta }) =>
    reason === 'receipt' && delta.startsWith('-') && faultIn('delta', 'not_positive'),
});
