import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import PDFDocument from 'pdfkit';
import { LANGUAGES } from '../../../domain/languages.js';
import { firstUnprintable } from '../../../domain/printable.js';
import { typefaceFor } from '../../src/documents/typefaces.js';
import { WORDS } from '../../src/documents/words.js';

const printable = Array.from({ length: 0x110000 }, (_, code) => code).filter(
  (code) => code !== 0x0a && !firstUnprintable(String.fromCodePoint(code)),
);

const keysOf = (words) =>
  Object.entries(words).flatMap(([key, value]) =>
    typeof value === 'object' ? keysOf(value).map((inner) => `${key}.${inner}`) : key,
  );

describe('what a document can print', () => {
  for (const weight of ['regular', 'bold']) {
    it(`is all in the ${weight} font`, () => {
      const font = typefaceFor('Čović')[weight];
      const missing = printable.filter((code) => !font.hasGlyphForCodePoint(code));
      assert.deepEqual(
        missing.map((code) => code.toString(16)),
        [],
      );
    });
  }

  it('has a width in Helvetica wherever that is chosen', () => {
    const document = new PDFDocument();
    const western = printable
      .map((code) => String.fromCodePoint(code))
      .filter((letter) => typefaceFor(letter).regular === 'Helvetica');
    assert.ok(western.length > 200);
    assert.deepEqual(
      western.filter((letter) => document.widthOfString(letter) === 0),
      [],
    );
  });

  it('has the same words in every language', () => {
    LANGUAGES.forEach((language) => assert.deepEqual(keysOf(WORDS[language]), keysOf(WORDS.en)));
  });
});
