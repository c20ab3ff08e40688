import { object } from 'yup';
import { DEVICE_TYPES } from '../devices.js';
import {
  address,
  blankable,
  choice,
  date,
  email,
  flag,
  id,
  name,
  note,
  omissible,
  optional,
  required,
} from './fields.js';
import { directoryQuery } from './lists.js';

const customerFields = object({
  name: required(name()),
  phone: blankable(name()),
  address: required(address()),
  email: optional(email()),
});

export const newCustomerSchema = customerFields.shape({ id: omissible(id()) });

export const customerChangeSchema = customerFields.partial().shape({ active: omissible(flag()) });

export const deviceFields = object({
  type: required(choice(DEVICE_TYPES)),
  make: required(name()),
  model: blankable(name()),
  serial: blankable(name()),
  install_date: optional(date()),
  warranty_end: optional(date()),
  site_address: blankable(address()),
  access_note: blankable(note()),
});

export const newDeviceSchema = deviceFields.shape({
  id: omissible(id()),
  customer_id: required(id()),
});

export const deviceChangeSchema = deviceFields.partial().shape({ active: omissible(flag()) });

export const deviceQuery = directoryQuery.shape({ customer_id: omissible(id()) });
