import { fieldProblem, fillIn, PROBLEMS } from '../../domain/problems.js';

// Every other code is a refusal by a rule: 409.
const STATUSES = {
  invalid_input: 400,
  malformed_request: 400,
  invalid_invite: 400,
  signature_blank: 400,
  signature_unreadable: 400,
  import_refused: 400,
  wrong_login: 401,
  not_signed_in: 401,
  deactivated: 403,
  forbidden: 403,
  not_found: 404,
  no_service_record: 404,
  too_large: 413,
  too_many_attempts: 429,
  server_error: 500,
  import_unfinished: 500,
  database_unavailable: 503,
  storage_full: 507,
};

/** A refusal that the caller is meant to see. Its words are in `domain/problems.js`. */
export class Problem extends Error {
  constructor(code, params, fields) {
    super(fillIn(PROBLEMS[code], params));
    this.code = code;
    this.status = STATUSES[code] ?? 409;
    this.params = params;
    this.fields = fields;
  }

  toJSON() {
    return { code: this.code, message: this.message, params: this.params, fields: this.fields };
  }
}

export const invalidInput = (fields) => {
  const causes = Object.entries(fields).map(([name, { message }]) => `${name}: ${message}`);
  return new Problem('invalid_input', { summary: causes.join('; ') }, fields);
};

export const invalidField = (name, code, params) =>
  invalidInput({ [name]: fieldProblem(code, params) });
