import { LIMITS } from '../../../domain/limits.js';
import { IMPORT_KINDS, importQuery } from '../../../domain/schemas/imports.js';
import { asFile } from '../http/routes.js';
import { Problem } from '../problem.js';
import { template } from './columns.js';
import { describeError, importFile } from './importFile.js';

const ERRORS_IN_MESSAGE = 3;

export default IMPORT_KINDS.flatMap((kind) => [
  {
    route: `POST /imports/${kind}`,
    access: 'manager',
    summary: `Adds ${kind} from a CSV file, all or nothing. With \`preview\`, only tells what it would do`,
    query: importQuery,
    consumes: 'text/csv',
    bodyLimit: LIMITS.importBytes,
    handle: async (context, { query }, { request }) => {
      const { body = Buffer.alloc(0) } = request;
      if (!Buffer.isBuffer(body)) {
        throw new Problem('malformed_request', { cause: 'the body must be the file, as text/csv' });
      }
      const report = await importFile(context, kind, body, query);
      if (query.preview || report.error_count === 0) return report;
      const summary = report.errors.slice(0, ERRORS_IN_MESSAGE).map(describeError).join('; ');
      throw new Problem('import_refused', { summary, errors: report.errors });
    },
  },
  {
    route: `GET /imports/${kind}/template`,
    access: 'manager',
    summary: `The headings of a file of ${kind}, in the company’s language`,
    produces: 'text/csv',
    handle: ({ company }, input, { reply }) => {
      asFile(reply, 'text/csv; charset=utf-8', `${kind}.csv`, 'attachment');
      return template(kind, company.language);
    },
  },
]);
