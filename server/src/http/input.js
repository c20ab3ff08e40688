import { fieldProblem } from '../../../domain/problems.js';
import { isId } from '../../../domain/schemas/fields.js';
import { validate } from '../../../domain/schemas/validate.js';
import { invalidInput, Problem } from '../problem.js';

// A record may be sent back as it was read. Any other unknown field is more likely a misspelling,
// whose value would be lost.
const ECHOED_FIELDS = new Set(
  'id company_id created_at set_up has_orders has_password warranty_status low use_count'.split(
    ' ',
  ),
);
const UNKNOWN_FIELDS_NAMED = 10;

const checked = (schema, input) => {
  const { value, problems } = validate(schema, input);
  const unknown = Object.keys(input)
    .filter((name) => !Object.hasOwn(schema.fields, name) && !ECHOED_FIELDS.has(name))
    .slice(0, UNKNOWN_FIELDS_NAMED)
    .map((name) => [name, fieldProblem('unknown_field')]);
  if (problems || unknown.length > 0) {
    throw invalidInput({ ...Object.fromEntries(unknown), ...problems });
  }
  return value;
};

const jsonObject = (body = {}) => {
  if (body?.constructor === Buffer || typeof body !== 'object' || !body || Array.isArray(body)) {
    const cause = 'the body must be a JSON object, sent as application/json';
    throw new Problem('malformed_request', { cause });
  }
  return body;
};

const pathIds = (params) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => {
      if (!isId(value.toLowerCase())) throw new Problem('not_found');
      return [name, value.toLowerCase()];
    }),
  );

/** A request's path ids, with its `body` and `query` as the route's schemas tidy them. */
export const readInput = (route, request) => ({
  ...pathIds(request.params),
  body: route.body && checked(route.body, jsonObject(request.body)),
  query: route.query && checked(route.query, request.query),
});

/** JSON is parsed, an empty body is none, and anything else stays bytes. */
export const addBodyParsers = (app) => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null),
  );
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) =>
    done(null, bytes.length > 0 ? bytes : undefined),
  );
};
