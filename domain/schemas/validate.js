import { ValidationError } from 'yup';
import { fieldProblem } from '../problems.js';

/**
 * Checks an object against a schema, and gives the tidied `value` or else `problems` by field. Keys
 * that the schema does not know are dropped. Rules that span fields, declared as the schema's
 * `meta({ rules })`, run once every field is sound.
 */
export const validate = (schema, input) => {
  const known = Object.keys(schema.fields).filter((key) => input[key] !== undefined);
  try {
    const value = schema.validateSync(Object.fromEntries(known.map((key) => [key, input[key]])), {
      abortEarly: false,
      disableStackTrace: true,
    });
    const problems = schema.spec.meta?.rules?.(value);
    return problems ? { problems } : { value };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return {
      problems: Object.fromEntries(error.inner.map(({ path, errors }) => [path, errors[0]])),
    };
  }
};

/** What a schema's `rules` give for a field at fault. */
export const faultIn = (field, code, params) => ({ [field]: fieldProblem(code, params) });
