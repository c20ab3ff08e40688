import { createFormat } from '../../src/helpers/format';

const formatFor = (locale, timeZone = 'UTC') =>
  createFormat({ locale, currency: 'EUR', timeZone, t: (key) => key });

test('numbers, money and dates follow the language', () => {
  const written = ({ money, rate, number, typed, date, month }) => [
    money('12345.50'),
    rate('0.455'),
    number('1.5'),
    typed('1.5'),
    date('2027-06-30'),
    month('2027-03'),
  ];
  expect(written(formatFor('en-GB'))).toEqual([
    ...['€12,345.50', '€0.455', '1.5', '1.5', '30 Jun 2027', 'March 2027'],
  ]);
  expect(written(formatFor('es-ES'))).toEqual([
    ...['12.345,50\u00a0€', '0,455\u00a0€', '1,5', '1,5', '30 jun 2027', 'marzo de 2027'],
  ]);
});

test('the largest total keeps its cents', () => {
  expect(formatFor('en-GB').money('199999999999.98')).toBe('€199,999,999,999.98');
});

test('an instant follows the company’s zone, and a date follows none', () => {
  const { instant, date } = formatFor('en-GB', 'Pacific/Honolulu');
  expect(instant('2027-07-01T05:30:00Z')).toBe('30 Jun 2027, 19:30');
  expect(date('2027-07-01')).toBe('1 Jul 2027');
});
