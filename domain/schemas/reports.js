import { object } from 'yup';
import { daysBetween } from '../calendar.js';
import { LIMITS } from '../limits.js';
import { date, id, month, omissible, required } from './fields.js';
import { periodRule } from './lists.js';
import { faultIn } from './validate.js';

const lengthRule = ({ from, to }) =>
  daysBetween(from, to) > LIMITS.reportYears * 365.25 &&
  faultIn('to', 'period_too_long', { years: LIMITS.reportYears });

export const reportQuery = object({ from: required(date()), to: required(date()) }).meta({
  rules: (period) => periodRule(period) || lengthRule(period),
});

export const payrollSchema = object({ id: omissible(id()), month: required(month()) });
