import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isCalendarDate, monthsOfPeriod, wallClock, weekOf } from '../calendar.js';

// Far from every zone below, so that a slip into local time shows.
process.env.TZ = 'Pacific/Kiritimati';

test('a week runs from Monday to Sunday, across the new year', () => {
  for (const date of ['2026-12-28', '2026-12-31', '2027-01-03']) {
    assert.deepEqual(weekOf(date), { from: '2026-12-28', to: '2027-01-03' });
  }
});

test('the wall clock follows the zone and its summer time', () => {
  assert.deepEqual(wallClock('Pacific/Honolulu', '2027-01-01T09:59Z'), {
    date: '2026-12-31',
    time: '23:59',
  });
  assert.deepEqual(wallClock('Europe/Madrid', '2027-03-28T01:00Z'), {
    date: '2027-03-28',
    time: '03:00',
  });
  assert.deepEqual(wallClock('Asia/Kathmandu', '2027-06-30T18:15Z'), {
    date: '2027-07-01',
    time: '00:00',
  });
});

test('a zone that this device does not know is read as its own', () => {
  assert.deepEqual(wallClock('Europe/Renamed_Lately', '2027-01-01T10:00Z'), {
    date: '2027-01-02',
    time: '00:00',
  });
});

test('a period is cut at each month’s end', () => {
  assert.deepEqual(monthsOfPeriod({ from: '2027-12-31', to: '2028-03-01' }), [
    { month: '2027-12', from: '2027-12-31', to: '2027-12-31' },
    { month: '2028-01', from: '2028-01-01', to: '2028-01-31' },
    { month: '2028-02', from: '2028-02-01', to: '2028-02-29' },
    { month: '2028-03', from: '2028-03-01', to: '2028-03-01' },
  ]);
});

test('only real dates are dates', () => {
  assert.deepEqual(['2028-02-29', '2027-02-29', '2027-13-01', '1/2/2027'].map(isCalendarDate), [
    true,
    false,
    false,
    false,
  ]);
});
