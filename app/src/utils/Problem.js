import { validate } from '../../../domain/schemas/validate.js';

/** A failure that the user can be told about. Screens word it from its `code` and `params`. */
export class Problem extends Error {
  constructor(code, { message = code, params, fields, status, cause } = {}) {
    super(message, { cause });
    Object.assign(this, { code, params, fields, status });
  }

  toJSON() {
    const { code, message, params, fields } = this;
    return { code, message, params, fields };
  }
}

/** Nobody has said yes or no: the same request may well succeed later. */
export const isTransient = (problem) => problem.code === 'unreachable' || problem.status >= 500;

/** Settles as `{ data }` or `{ error }`. Anything but a Problem is a bug, and still throws. */
export const attempt = async (promise) => {
  try {
    return { data: await promise };
  } catch (error) {
    if (error instanceof Problem) return { error };
    throw error;
  }
};

/** The input as the schema tidies it, or else the refusal that the server would give. */
export const checked = (schema, input) => {
  const { value, problems } = validate(schema, input);
  if (!problems) return value;
  const summary = Object.values(problems)[0].message;
  throw new Problem('invalid_input', { params: { summary }, fields: problems });
};
