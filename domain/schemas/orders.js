import { object } from 'yup';
import { LIMITS } from '../limits.js';
import { ORDER_STATUSES, ORDER_VIEWS, PRIORITIES } from '../orderStatus.js';
import {
  blankable,
  choice,
  date,
  filled,
  flag,
  id,
  idList,
  instant,
  kmRate,
  lineQuantity,
  name,
  note,
  omissible,
  optional,
  price,
  required,
  text,
} from './fields.js';
import { periodFilters, periodRule, searchQuery } from './lists.js';

const orderFields = object({
  customer_id: required(id()),
  device_id: required(id()),
  description: required(note({ printed: true })),
  priority: filled(choice(PRIORITIES)),
  due_date: required(date()),
  assignee_id: optional(id()),
  is_warranty: omissible(flag()),
  parts_allowed: omissible(flag()),
  work_note: blankable(note({ printed: true })),
});

/** A change sent again under the same `change_id` is made once. */
export const changeSchema = object({ change_id: omissible(id()), queued_at: optional(instant()) });

export const newOrderSchema = orderFields.shape({ id: omissible(id()) });

export const orderChangeSchema = orderFields.partial().concat(changeSchema);

export const reasonSchema = changeSchema.shape({ reason: required(note()) });

export const orderBatchSchema = object({ order_ids: required(idList(LIMITS.ordersPerBatch)) });

export const reassignSchema = orderBatchSchema.shape({ assignee_id: required(id()) });

const newLine = object({ id: omissible(id()), queued_at: optional(instant()) });
const newPricedLine = newLine.shape({
  qty: required(lineQuantity()),
  unit_price: optional(price()),
});

export const newLineSchemas = {
  parts: newPricedLine.shape({ item_id: required(id()) }),
  services: newPricedLine.shape({ service_id: required(id()) }),
  travel: newLine.shape({ km: required(lineQuantity()), rate: optional(kmRate()) }),
};

const quantityChange = changeSchema.shape({ qty: required(lineQuantity()) });

export const lineChangeSchemas = {
  parts: quantityChange,
  services: quantityChange,
  travel: changeSchema.shape({ km: required(lineQuantity()) }),
};

export const signatureQuery = object({
  covers: omissible(text(LIMITS.nameLength)),
  signed_at: omissible(instant()),
});

export const signerSchema = object({ signer_name: required(name()) });

export const completionSchema = signerSchema.shape({
  signature_key: required(text(LIMITS.nameLength)),
});

export const orderQuery = searchQuery
  .shape({
    status: omissible(choice(ORDER_STATUSES)),
    priority: omissible(choice(PRIORITIES)),
    assignee: omissible(id()),
    customer_id: omissible(id()),
    device_id: omissible(id()),
    view: omissible(choice(ORDER_VIEWS)),
    ...periodFilters,
    completed_from: omissible(date()),
    completed_to: omissible(date()),
  })
  .meta({ rules: periodRule });

export const workloadQuery = object({ date: omissible(date()) });

export const syncQuery = object({
  cursor: omissible(text(LIMITS.nameLength)),
  watch: omissible(idList(100)),
});
