import { databaseFailureCode } from '../database/failures.js';
import { Problem } from '../problem.js';

const sizeText = (bytes) => (bytes < 2 ** 20 ? `${bytes / 2 ** 10} KiB` : `${bytes / 2 ** 20} MiB`);

const toProblem = (error, request) => {
  if (error instanceof Problem) return error;
  if (error.statusCode === 413) {
    return new Problem('too_large', { limit: sizeText(request.routeOptions.bodyLimit) });
  }
  if (error.statusCode < 500) return new Problem('malformed_request', { cause: error.message });
  return new Problem(databaseFailureCode(error) ?? 'server_error');
};

/** Answers every failure in one shape. The detail of a 5xx goes to the log only. */
export const sendError = (error, request, reply) => {
  const problem = toProblem(error, request);
  if (problem.status >= 500) request.log.error({ err: error.cause ?? error }, problem.message);
  return reply.code(problem.status).type('application/json').send(problem.toJSON());
};
