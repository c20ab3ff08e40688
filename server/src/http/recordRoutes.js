import { once } from '../database/retries.js';

/** The four routes of a kind of record that managers keep and others may read. */
export const recordRoutes = (path, noun, { readers = 'signed_in', schemas, ...records }) => [
  {
    route: `GET ${path}`,
    access: readers,
    summary: `Lists ${noun}s`,
    query: schemas.query,
    read: (context, { query }) => records.list(context, query),
  },
  {
    route: `POST ${path}`,
    access: 'manager',
    summary: `Adds a ${noun}`,
    body: schemas.create,
    status: 201,
    write: async (tx, { body }) =>
      records.get(tx, await once(tx, noun, body, (id) => records.insert(tx, { ...body, id }))),
  },
  {
    route: `GET ${path}/:id`,
    access: readers,
    summary: `One ${noun}`,
    read: (context, { id }) => records.get(context, id),
  },
  {
    route: `PATCH ${path}/:id`,
    access: 'manager',
    summary: `Changes, deactivates or reactivates a ${noun}`,
    body: schemas.change,
    record: (tx, { id }) => records.get(tx, id),
    write: (tx, { id, body }) => records.change(tx, id, body),
  },
];
