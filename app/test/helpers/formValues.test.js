import { companySchema } from '../../../domain/schemas/company.js';
import { createFormat } from '../../src/helpers/format';
import { readFormValues, toFormValues } from '../../src/helpers/formValues';

const company = { name: 'Sample Heating', currency: 'EUR', vat_rate: '7.7', km_rate: '1.255' };

test.each(['en', 'es'])(
  'a form opened in %s and saved unchanged gives the same numbers',
  (locale) => {
    const { typed } = createFormat({ locale, timeZone: 'UTC' });
    const shown = toFormValues(companySchema, company, typed);
    expect(readFormValues(companySchema, shown)).toEqual({ value: company });
  },
);

test('a number that could mean two things is named along with the other mistakes', () => {
  const { problems } = readFormValues(companySchema, { ...company, name: ' ', km_rate: '1,500' });
  expect(problems).toMatchObject({
    name: { code: 'required' },
    km_rate: { code: 'ambiguous_number' },
  });
});
