import { validate } from '../../../domain/schemas/validate.js';
import { fieldProblem } from '../../../domain/problems.js';
import { parseTypedNumber } from '../../../domain/typedNumbers.js';

const isDecimalField = (schema, name) => Boolean(schema.fields[name]?.spec.meta?.isDecimal);

/** A record as a form holds it: decimals spelled as people type them, and blanks for nulls. */
export const toFormValues = (schema, record, spellNumber) =>
  Object.fromEntries(
    Object.entries(record).map(([name, value]) => [
      name,
      value && isDecimalField(schema, name) ? spellNumber(value) : (value ?? ''),
    ]),
  );

/** What was typed, as the schema's tidied `value` or else `problems` by field. */
export const readFormValues = (schema, typed) => {
  const input = { ...typed };
  const unreadable = {};
  for (const [name, text] of Object.entries(typed)) {
    if (!isDecimalField(schema, name) || !text?.trim()) continue;
    const { value, problem, params } = parseTypedNumber(text);
    if (problem) unreadable[name] = fieldProblem(problem, params);
    else input[name] = value;
  }
  const result = validate(schema, input);
  return Object.keys(unreadable).length > 0
    ? { problems: { ...result.problems, ...unreadable } }
    : result;
};

/** A record's values for the keys of `fields`. */
export const pickFields = (fields, record) =>
  Object.fromEntries(Object.keys(fields).map((name) => [name, record[name]]));

/** An edit sends only these, so that it undoes nobody else's change. */
export const changedFields = (before, after) =>
  Object.fromEntries(Object.entries(after).filter(([name, value]) => value !== before[name]));
