import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { parseTypedNumber, toTypedNumber } from '../typedNumbers.js';

test('a number reads the same with a comma or a point', () => {
  const spellings = {
    1.5: ['1,5', '1.5', ' 1,50 ', '+1.5000'],
    0.125: ['0,125', ',125'],
    1234.5: ['1234,5', '1.234,5', '1,234.50', '1 234,5', '1\u202f234,5', "1'234.5"],
    1234567: ['1.234.567', '1,234,567'],
    '-2': ['-2', '−2', '-2.'],
  };
  for (const [value, texts] of Object.entries(spellings)) {
    for (const text of texts) assert.deepEqual(parseTypedNumber(text), { value }, text);
  }
});

test('what could mean two things is read only with a known decimal mark', () => {
  assert.deepEqual(parseTypedNumber('1,500'), {
    problem: 'ambiguous_number',
    params: { text: '1,500', whole: '1500', fraction: '1,5000' },
  });
  assert.deepEqual(parseTypedNumber('1,500', ','), { value: '1.5' });
  assert.deepEqual(parseTypedNumber('1,500', '.'), { value: '1500' });
});

test('anything else is no number', () => {
  for (const text of ['', '1 2', '1,2,3', '1.234.5', '1e3', 'two', '-', ',']) {
    assert.deepEqual(parseTypedNumber(text), { problem: 'not_a_number' }, text);
  }
});

test('a stored number that is shown in a form and saved again stays the same', () => {
  const stored = fc
    .integer({ min: -2_000_000, max: 2_000_000 })
    .map((units) => Big(units).div(1000).toFixed());
  const holds = (value, mark) => parseTypedNumber(toTypedNumber(value, mark)).value === value;
  fc.assert(fc.property(stored, fc.constantFrom('.', ','), holds), { seed: 2027, numRuns: 500 });
});
