import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import { renderPayroll } from '../../src/documents/payroll.js';
import { pdfPages } from '../support/pdf.js';
import { assertLegible } from './legibility.js';
import { sampleCompany } from './samples.js';

const ann = { name: 'Ann', days: 3, minutes: 1440, hourly_rate: '20.00', pay: '480.00' };
const bob = { name: 'Bob', days: 1, minutes: 95, hourly_rate: null, pay: null };

const pagesOf = async (people, language = 'en') => {
  const report = { month: '2027-03', created_at: '2027-04-01T07:00:00Z', people };
  const pdf = await renderPayroll({ company: { ...sampleCompany, language }, report });
  const pages = await pdfPages(pdf);
  assertLegible(pages);
  return pages;
};

describe('the payroll report', () => {
  it('has a line for each person, and totals', async () => {
    const [{ text }] = await pagesOf([ann, bob]);
    assert.match(text, /March 2027\nCreated on 1 Apr 2027, 09:00/);
    assert.match(text, /Ann 3 24 h 20.00 480.00\nBob 1 1 h 35 min – –\nTotal 4 25 h 35 min 480.00/);
    assert.match(text, /no hourly rate is set/);
  });

  it('is written in the company’s language', async () => {
    const [{ text }] = await pagesOf([ann], 'es');
    assert.match(text, /marzo de 2027[^]*Ann 3 24 h 20,00 480,00/);
  });

  it('says so when there is nobody', async () => {
    const [{ text }] = await pagesOf([]);
    assert.match(text, /Nobody is on the payroll/);
  });

  it('flows over pages, each with the headings', async () => {
    const pages = await pagesOf(Array(120).fill(ann));
    assert.ok(pages.length > 2);
    pages.forEach(({ text }) => assert.match(text, /NAME DAYS HOURS HOURLY RATE PAY \(EUR\)/));
    assert.equal(pages.flatMap(({ text }) => text.match(/Ann 3 24 h/g) ?? []).length, 120);
    assert.match(pages.at(-1).text, /Total 360 2880 h 57,600.00/);
  });

  it('has room for the longest name and the largest pay', async () => {
    const name = 'W'.repeat(LIMITS.nameLength);
    const most = { name, days: 31, minutes: 44_640, hourly_rate: LIMITS.price };
    const [{ text }] = await pagesOf(Array(2).fill({ ...most, pay: '743999999992.56' }));
    assert.match(text, /Total 62 1488 h 1,487,999,999,985.12/);
  });
});
