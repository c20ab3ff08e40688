import { ValidationError } from 'yup';
import { fieldProblem } from '../problems.js';

const mayBeLeftOut = ({ spec }) => spec.optional && spec.default === undefined;

/**
 * Checks an object against a schema, and gives the tidied `value` or else `problems` by field. Keys
 * that the schema does not know are dropped. Rules that span fields, declared as the schema's
 * `meta({ rules })`, run once every field is sound.
 */
export const validate = (schema, input) => {
  const value = {};
  let problems;
  // Field by field, since most are absent and yup takes as long over those as over the rest.
  for (const [name, field] of Object.entries(schema.fields)) {
    if (input[name] === undefined && mayBeLeftOut(field)) continue;
    try {
      const tidied = field.validateSync(input[name], { disableStackTrace: true });
      if (tidied !== undefined) value[name] = tidied;
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      problems = { ...problems, [name]: error.errors[0] };
    }
  }
  problems ??= schema.spec.meta?.rules?.(value);
  return problems ? { problems } : { value };
};

/** What a schema's `rules` give for a field at fault. */
export const faultIn = (field, code, params) => ({ [field]: fieldProblem(code, params) });
