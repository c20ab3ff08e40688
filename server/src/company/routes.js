import { companySchema } from '../../../domain/schemas/company.js';
import { changeCompany, presentCompany } from './company.js';

export default [
  {
    route: 'GET /company',
    access: 'signed_in',
    summary: 'The caller’s company',
    handle: presentCompany,
  },
  {
    route: 'PUT /company',
    access: 'manager',
    summary: 'Sets up or changes the company. Optional fields that are left out stay as they are',
    body: companySchema,
    record: presentCompany,
    write: (tx, { body }) => changeCompany(tx, body),
  },
  {
    route: 'GET /time-zones',
    access: 'manager',
    summary: 'The names of time zones to choose from, which a phone cannot list by itself',
    handle: () => ({ items: [...new Set(['UTC', ...Intl.supportedValuesOf('timeZone')])] }),
  },
];
