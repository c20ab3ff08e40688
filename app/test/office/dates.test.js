import { timeFromOrder } from '../../src/helpers/timeFromOrder';
import { usualPeriods } from '../../src/screens/App/Reports/periods';

test.each([
  ['within a day', '2027-03-01T07:05Z', '2027-03-01T09:40Z', ['2027-03-01', '08:05', '10:40']],
  [
    'after the company’s midnight',
    '2027-03-01T23:10Z',
    '2027-03-01T23:50Z',
    ['2027-03-02', '00:10', '00:50'],
  ],
  ['over midnight', '2027-03-01T21:30Z', '2027-03-02T00:15Z', ['2027-03-01', '22:30', '24:00']],
  ['over days', '2027-03-01T09:00Z', '2027-03-04T10:00Z', ['2027-03-04', undefined, '11:00']],
  [
    'as the clocks go forward',
    '2027-03-28T00:30Z',
    '2027-03-28T02:00Z',
    ['2027-03-28', '01:30', '04:00'],
  ],
])('an order worked %s suggests its entry', (_, startedAt, completedAt, [date, start, end]) => {
  const order = { started_at: startedAt, completed_at: completedAt };
  expect(timeFromOrder(order, 'Europe/Madrid')).toEqual({ date, start, end });
});

test('the usual periods reach back over the turn of the year', () => {
  expect(usualPeriods('2028-02-10')).toEqual({
    twelveMonths: { from: '2027-03-01', to: '2028-02-29' },
    thisMonth: { from: '2028-02-01', to: '2028-02-29' },
    lastMonth: { from: '2028-01-01', to: '2028-01-31' },
    thisQuarter: { from: '2028-01-01', to: '2028-03-31' },
    lastQuarter: { from: '2027-10-01', to: '2027-12-31' },
    thisYear: { from: '2028-01-01', to: '2028-12-31' },
    lastYear: { from: '2027-01-01', to: '2027-12-31' },
  });
});
