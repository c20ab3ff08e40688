import { writeForCompany } from '../database/writes.js';
import { checkSentBack, readInput } from './input.js';

const run = (route, request, reply) => {
  const input = readInput(route, request);
  const { db, publicUrl } = request.server;
  const { caller } = request;
  if (route.write) {
    const write = async (tx) => {
      if (route.record) await checkSentBack(route, request, tx, input);
      return route.write(tx, input, { reply, publicUrl });
    };
    return writeForCompany(db, caller.company.id, write, caller.user);
  }
  if (route.read)
    return db.inSnapshot((trx) => route.read({ ...caller, db: trx }, input, { reply }));
  return route.handle(caller ?? { db }, input, { request, reply });
};

/**
 * Registers one entry of a resource's route table:
 *
 * - `route` is the method and path, `access` a level of `access/levels.js` or `public`;
 * - `body` and `query` are schemas, `status` the status of success;
 * - `record` reads what a change is for, so that its caller may send that back whole;
 * - `write` runs as one transaction and answers after its commit, `read` runs in a snapshot, and
 *   `handle` opens what it needs itself. Each takes the caller's context and the checked input.
 */
export const addRoute = (app, route) => {
  const [method, url] = route.route.split(' ');
  const { access, status = 200, bodyLimit } = route;
  app.route({
    method,
    url,
    bodyLimit,
    config: { access },
    handler: async (request, reply) => {
      reply.code(status).header('cache-control', 'no-store');
      return run(route, request, reply);
    },
  });
};

/** Marks a reply as a file. Names are the server's own, never users' text. */
export const asFile = (reply, type, name, disposition = 'inline') =>
  reply.type(type).header('content-disposition', `${disposition}; filename="${name}"`);
