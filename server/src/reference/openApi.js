import { PROBLEMS } from '../../../domain/problems.js';
import { RELEASE } from '../release.js';
import { RECORDS } from './records.js';
import { KEPT_ASIDE_REPLIES, REPLIES } from './replies.js';
import { freeForm, ID, oneOf, record } from './shapes.js';

const WHO = {
  public: 'Needs no sign-in.',
  signed_in: 'For anyone signed in, on the records that they may see.',
  manager: 'For managers.',
  staff: 'For managers and technicians.',
  stock: 'For managers, technicians, and providers with an open order that allows parts.',
};

const ERROR = record(
  { text: 'message' },
  {
    code: oneOf(Object.keys(PROBLEMS)),
    '[params]': freeForm('The values that the message names'),
    '[fields]': freeForm('For each field at fault, its `code` and `message`'),
  },
);

const BYTES = { type: 'string', format: 'binary' };

const fieldsOf = (schema) =>
  Object.entries(schema?.describe().fields ?? {}).map(([name, { optional, nullable, meta }]) => ({
    name,
    required: !optional,
    schema: { ...meta.jsonSchema, ...(nullable && { nullable }) },
  }));

const objectOf = (schema) => {
  const fields = fieldsOf(schema);
  const required = fields.filter((field) => field.required).map(({ name }) => name);
  return {
    type: 'object',
    properties: Object.fromEntries(fields.map((field) => [field.name, field.schema])),
    ...(required.length > 0 && { required }),
  };
};

const contentOf = (type, schema) => ({ [type]: { schema } });

const requestBodyOf = ({ body, consumes }) => {
  if (consumes) return { required: true, content: contentOf(consumes, BYTES) };
  if (!body) return undefined;
  const schema = objectOf(body);
  return { required: 'required' in schema, content: contentOf('application/json', schema) };
};

const json = (description, schema) => ({
  description,
  content: contentOf('application/json', schema),
});

const responsesOf = ({ route, status = 200, produces }) => ({
  [status]: produces
    ? { description: 'Success', content: contentOf(produces, BYTES) }
    : json('Success', REPLIES[route]),
  ...(route in KEPT_ASIDE_REPLIES && {
    202: json('A queued write found its order closed', KEPT_ASIDE_REPLIES[route]),
  }),
  default: { $ref: '#/components/responses/Refusal' },
});

const operationOf = (route, path) => ({
  tags: [path.split('/')[1]],
  summary: route.summary,
  description: WHO[route.access],
  ...(route.access === 'public' && { security: [] }),
  parameters: [
    ...[...path.matchAll(/{(\w+)}/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: ID,
    })),
    ...fieldsOf(route.query).map((field) => ({ ...field, in: 'query', explode: false })),
  ],
  requestBody: requestBodyOf(route),
  responses: responsesOf(route),
});

/** The API reference. Its inputs are the very schemas that check them. */
export const openApiDocument = (routes, publicUrl) => {
  const paths = {};
  for (const route of routes) {
    const [method, path] = route.route.replace(/:(\w+)/g, '{$1}').split(' ');
    paths[path] = { ...paths[path], [method.toLowerCase()]: operationOf(route, path) };
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Boiler Service', description: RELEASE.description, version: RELEASE.version },
    servers: [{ url: publicUrl }],
    security: [{ token: [] }],
    paths,
    components: {
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
      schemas: RECORDS,
      responses: { Refusal: json('Refused or failed', ERROR) },
    },
  };
};
