import { PROBLEMS } from '../../../domain/problems.js';
import { RELEASE } from '../release.js';

const WHO = {
  public: 'Needs no sign-in.',
  signed_in: 'For anyone signed in, on the records that they may see.',
  manager: 'For managers.',
  staff: 'For managers and technicians.',
  stock: 'For managers, technicians, and providers with an open order that allows parts.',
};

const ERROR = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string', enum: Object.keys(PROBLEMS) },
    message: { type: 'string' },
    params: { type: 'object', description: 'The values that the message names' },
    fields: { type: 'object', description: 'For each field at fault, its `code` and `message`' },
  },
};

const UUID = { type: 'string', format: 'uuid' };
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
      schema: UUID,
    })),
    ...fieldsOf(route.query).map((field) => ({ ...field, in: 'query', explode: false })),
  ],
  requestBody: requestBodyOf(route),
  responses: {
    [route.status ?? 200]: {
      description: 'Success',
      content: route.produces
        ? contentOf(route.produces, BYTES)
        : contentOf('application/json', { type: 'object' }),
    },
    default: { $ref: '#/components/responses/Refusal' },
  },
});

/** The API reference, made from the very schemas that check each route's input. */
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
      responses: {
        Refusal: {
          description: 'Refused or failed',
          content: contentOf('application/json', ERROR),
        },
      },
    },
  };
};
