import { isUtf8 } from 'node:buffer';
import { fieldProblem } from '../../../domain/problems.js';
import { isId } from '../../../domain/schemas/fields.js';
import { validate } from '../../../domain/schemas/validate.js';
import { invalidInput, Problem } from '../problem.js';
import { sentBackProblem } from './sentBack.js';

// The server sets these itself. Any other unknown field is more likely a misspelling, whose value
// would be lost.
const STAMPED_FIELDS = new Set(['id', 'company_id', 'created_at']);
const UNKNOWN_FIELDS_NAMED = 10;

const unknownFields = (schema, input) =>
  Object.keys(input).filter(
    (name) => !Object.hasOwn(schema.fields, name) && !STAMPED_FIELDS.has(name),
  );

const problemsWith = (names, problemOf) =>
  Object.fromEntries(
    names
      .map((name) => [name, problemOf(name)])
      .filter(([, problem]) => problem)
      .slice(0, UNKNOWN_FIELDS_NAMED),
  );

const refuseAny = (problems) => {
  if (Object.keys(problems).length > 0) throw invalidInput(problems);
};

const checked = (schema, input, mayHoldMore) => {
  const { value, problems } = validate(schema, input);
  const unknown = mayHoldMore ? [] : unknownFields(schema, input);
  refuseAny({ ...problemsWith(unknown, () => fieldProblem('unknown_field')), ...problems });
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
  body: route.body && checked(route.body, jsonObject(request.body), Boolean(route.record)),
  query: route.query && checked(route.query, request.query),
});

/** Holds what a change's body has beyond its schema against the route's `record` as it stands. */
export const checkSentBack = async (route, { body = {} }, tx, input) => {
  const names = unknownFields(route.body, body);
  if (names.length === 0) return;
  const record = await route.record(tx, input);
  refuseAny(problemsWith(names, (name) => sentBackProblem(record, body, name)));
};

/** JSON is parsed, an empty body is none, and anything else stays bytes. */
export const addBodyParsers = (app) => {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, (request, bytes, done) => {
    if (bytes.length === 0) return done(null);
    if (isUtf8(bytes)) return parseJson(request, bytes.toString(), done);
    return done(new Problem('malformed_request', { cause: 'JSON must be encoded as UTF-8' }));
  });
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (request, bytes, done) =>
    done(null, bytes.length > 0 ? bytes : undefined),
  );
};
