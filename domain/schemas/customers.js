import { object } from 'yup';
import { DEVICE_TYPES } from '../devices.js';
import {
  address,
  blankable,
  choice,
  date,
  email,
  filter,
  flag,
  id,
  name,
  note,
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

export const newCustomerSchema = customerFields.shape({ id: id() });

export const customerChangeSchema = customerFields.partial().shape({ active: flag() });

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

export const newDeviceSchema = deviceFields.shape({ id: id(), customer_id: required(id()) });

export const deviceChangeSchema = deviceFields.partial().shape({ active: flag() });

export const deviceQuery = directoryQuery.shape({ customer_id: filter(id()) });
