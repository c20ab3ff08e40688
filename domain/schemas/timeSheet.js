import { object } from 'yup';
import { LIMITS } from '../limits.js';
import { spanMinutes } from '../timeEntries.js';
import {
  clockTime,
  date,
  id,
  instant,
  omissible,
  optional,
  required,
  wholeNumber,
} from './fields.js';
import { pageQuery, periodFilters, periodRule } from './lists.js';
import { faultIn } from './validate.js';

const entryRules = (entry) => {
  const span = spanMinutes(entry);
  const hours = LIMITS.timeEntryHours;
  if (span <= 0) return faultIn('end', 'end_not_after_start');
  if (span > hours * 60) return faultIn('end', 'span_too_long', { hours });
  return entry.break_min >= span && faultIn('break_min', 'break_too_long');
};

export const newTimeEntrySchema = object({
  id: omissible(id()),
  user_id: optional(id()),
  date: required(date()),
  start: required(clockTime()),
  end: required(clockTime()),
  break_min: omissible(wholeNumber(0, 24 * 60)).default(0),
  order_id: optional(id()),
  queued_at: optional(instant()),
}).meta({ rules: entryRules });

export const timeEntryQuery = pageQuery
  .shape({ user: omissible(id()), ...periodFilters })
  .meta({ rules: periodRule });
