import { object } from 'yup';
import { LANGUAGES } from '../languages.js';
import {
  address,
  blankable,
  choice,
  currency,
  filled,
  kmRate,
  name,
  omissible,
  percentage,
  required,
  timeZone,
} from './fields.js';

export const companySchema = object({
  name: required(name()),
  currency: required(currency()),
  vat_rate: required(percentage()),
  km_rate: required(kmRate()),
  time_zone: filled(timeZone()),
  language: omissible(choice(LANGUAGES)),
  address: blankable(address()),
  phone: blankable(name()),
  vat_number: blankable(name()),
});
