// A short way to write the JSON Schema of a reply.

const TYPES = {
  id: { type: 'string', format: 'uuid' },
  text: { type: 'string' },
  decimal: { type: 'string', format: 'decimal' },
  count: { type: 'integer' },
  flag: { type: 'boolean' },
  date: { type: 'string', format: 'date' },
  instant: { type: 'string', format: 'date-time' },
};

export const { id: ID, text: TEXT } = TYPES;

export const oneOf = (values) => ({ ...TEXT, enum: values });

export const listOf = (items) => ({ type: 'array', items });

export const named = (name) => ({ $ref: `#/components/schemas/${name}` });

/** An object whose fields vary. */
export const freeForm = (description) => ({ type: 'object', description });

/**
 * An object, from the names of its plain fields by type, and from `others` with a schema each.
 * `email?` may be null, and `[sku]` may be absent. `notes` explain fields by name.
 */
export const record = (namesByType, others = {}, notes = {}) => {
  const plain = Object.entries(namesByType).flatMap(([type, names]) =>
    names.split(/\s+/).map((name) => [name, TYPES[type]]),
  );
  const properties = {};
  const required = [];
  for (const [marked, schema] of [...plain, ...Object.entries(others)]) {
    const [name] = /\w+/.exec(marked);
    properties[name] = {
      ...schema,
      ...(marked.includes('?') && { nullable: true }),
      ...(notes[name] && { description: notes[name] }),
    };
    if (!marked.startsWith('[')) required.push(name);
  }
  return { type: 'object', properties, ...(required.length > 0 && { required }) };
};

/** A record with the fields of `base`, and further ones. */
export const extended = (base, ...further) => {
  const { properties, required = [] } = record(...further);
  return {
    ...base,
    properties: { ...base.properties, ...properties },
    required: [...base.required, ...required],
  };
};
