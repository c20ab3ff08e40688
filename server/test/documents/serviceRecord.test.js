import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { LIMITS } from '../../../domain/limits.js';
import { renderServiceRecord } from '../../src/documents/serviceRecord.js';
import { pdfPages, pdfText } from '../support/pdf.js';
import { assertLegible } from './legibility.js';
import { part, sampleRecord, service, trip } from './samples.js';

const render = (changes) => renderServiceRecord(sampleRecord(changes));
const pagesOf = async (changes) => pdfPages(await render(changes));
const textOf = async (changes) => pdfText(await render(changes));
const joined = (pages) => pages.map(({ text }) => text).join('\n');
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index + 1));
const parts = (count) => times(count, (number) => part(`Valve ${number}.`, '1', '10.00'));

const assertHas = (text, expected) =>
  expected.forEach((piece) => assert.ok(text.includes(piece), `"${piece}" is not in:\n${text}`));

describe('the service record', () => {
  it('says who did what, where, when and for how much, on one page', async () => {
    const pages = await pagesOf({ device: { site_address: 'Flat 2, 9 Mill Street' } });
    assertLegible(pages);
    assert.equal(pages[0].images, 1);
    assertHas(pages[0].text, [
      'Sample Heating Ltd\n4 Foundry Lane',
      'VAT number: GB 123 4567 89',
      'Mara Lindqvist\n12 Orchard Road',
      'SITE\nFlat 2, 9 Mill Street',
      'Acme Combi 30\nBoiler\nSerial number: AC-2291-0457',
      'Active until 30 Jun 2027',
      'Tomas Novak',
      'Started: 9 Mar 2027, 09:05\nCompleted: 9 Mar 2027, 10:40',
      'No hot water since Sunday.',
      'Replaced both electrodes',
      '2 pcs 15.00 30.00',
      'Fault finding and repair 1 60.00 60.00',
      '40 km 0.50 20.00',
      'Subtotal 110.00\nVAT 20% 22.00\nTotal 132.00 EUR',
      'M. Lindqvist\nSigned on 9 Mar 2027, 10:38',
      'neither an invoice nor a statutory certificate',
      '2027-0042 · Page 1 of 1',
    ]);
  });

  it('prints lines that add up to its subtotal', async () => {
    const lines = { services: [service('Flush', '1.5', '12.35')], travel: [trip('12.5', '0.45')] };
    assertHas(await textOf({ ...lines, parts: [] }), ['18.53', '5.63', 'Subtotal 24.16']);
  });

  it('is written in the company’s language', async () => {
    const pages = await pagesOf({ company: { language: 'es' }, travel: [trip('40000', '0.455')] });
    assertLegible(pages);
    assertHas(pages[0].text, [
      'Caldera',
      '40.000 km 0,455 18.200,00',
      '9 mar 2027',
      'Página 1 de 1',
    ]);
  });

  it('gives times in the company’s time zone, and never shifts a date', async () => {
    const text = await textOf({ company: { time_zone: 'Pacific/Honolulu' } });
    assertHas(text, ['Started: 8 Mar 2027, 22:05', 'until 30 Jun 2027', 'Ordered: 8 Mar 2027']);
  });

  it('shows why a warranty order costs nothing', async () => {
    assertHas(await textOf({ is_warranty: true }), [
      'Subtotal 110.00\nCovered by warranty –110.00\nVAT 20% 0.00\nTotal 0.00 EUR',
    ]);
  });

  it('judges the warranty on the order date', async () => {
    assertHas(await textOf({ device: { warranty_end: '2027-03-08' } }), ['Active until 8 Mar']);
    assertHas(await textOf({ device: { warranty_end: '2027-03-07' } }), ['Expired on 7 Mar']);
  });

  it('leaves out what was never entered', async () => {
    const text = await textOf({
      company: { address: '', phone: '', vat_number: '' },
      device: { model: '', serial: '', install_date: null, warranty_end: null },
      work_note: '',
      parts: [],
      services: [],
      travel: [],
    });
    assertHas(text, ['None on record', 'No parts, services or travel', 'Total 0.00 EUR']);
    assert.doesNotMatch(text, /null|undefined|Phone|VAT number|Serial|Installed|WORK DONE/);
  });

  it('keeps signature, name and date together, with the last line and the total', async () => {
    for (let count = 1; count <= 60; count += 1) {
      const pages = await pagesOf({ parts: parts(count), services: [], travel: [] });
      assert.equal(pages.at(-1).images, 1);
      assertHas(pages.at(-1).text, [`Valve ${count}.`, 'Total', 'M. Lindqvist\nSigned on']);
      assertLegible(pages);
    }
  });

  it('prints accents, Cyrillic and units, whatever was printed before', async () => {
    const words = ['Łucja Čović', 'Иван Петров', 'CO₂ 9 °C', 'Ωμέγα', 'official fitting'];
    for (const word of words) {
      const text = await textOf({ description: `(${word})`, signature: { signer_name: word } });
      assertHas(text, [`(${word})`, `${word}\nSigned on`]);
    }
  });

  it('gives the same bytes for the same order, in either typeface', async () => {
    for (const name of ['Mara Lindqvist', 'Łucja Čović']) {
      assert.deepEqual(await render({ customer: { name } }), await render({ customer: { name } }));
    }
  });

  it('prints Western letters without embedding a font', async () => {
    const word = 'Muñoz, Müller, Žagar: “½” € Œuvre';
    const pdf = await render({ description: word });
    assertHas(await pdfText(pdf), [word]);
    assert.ok(!pdf.includes('FontFile'));
  });

  it('spells out a character that the font lacks', async () => {
    assertHas(await textOf({ work_note: 'Ask for 王 🔥' }), ['Ask for [U+738B] [U+1F525]']);
  });

  it('flows a long description and many parts over numbered pages', async () => {
    const description = times(80, (number) => `Reading ${number}.`);
    const pages = await pagesOf({ description: description.join('\n'), parts: parts(45) });
    assertLegible(pages);
    assertHas(joined(pages), [...description, ...parts(45).map(({ name }) => name)]);
    pages.forEach(({ text }, index) => {
      assertHas(text, [`Page ${index + 1} of ${pages.length}`]);
      if (text.includes('Valve')) assertHas(text, ['PARTS QUANTITY']);
    });
  });

  it('loses no letter of the longest unbroken words', async () => {
    const name = 'Ж'.repeat(LIMITS.nameLength);
    const address = 'Ж\n'.repeat(LIMITS.addressLength / 2).trim();
    const note = 'Ж'.repeat(LIMITS.noteLength);
    const pages = await pagesOf({
      company: { name, address, phone: name, vat_number: name },
      customer: { name, address, phone: name },
      device: { make: name, model: name, serial: name },
      assignee: { name },
      signature: { signer_name: name },
      description: note,
      work_note: note,
      parts: [part(name, LIMITS.quantity, '99999.99', { sku: name, unit: name })],
    });
    assertLegible(pages);
    const letters = 13 * name.length + 3 * (LIMITS.addressLength / 2) + 2 * note.length;
    assert.equal(joined(pages).match(/Ж/g).length, letters);
  });

  it('prints the largest amounts whole and exact', async () => {
    const pages = await pagesOf({
      vat_rate: '99.999',
      parts: [part('Plant room', '99.999', LIMITS.price)],
      services: [],
      travel: [trip(LIMITS.quantity, '0.001')],
    });
    assertLegible(pages);
    assertHas(joined(pages), [
      '999,999,999.99 99,998,999,999.00',
      '999,999.999 km',
      'Total 199,997,002,007.99 EUR',
    ]);
  });
});
