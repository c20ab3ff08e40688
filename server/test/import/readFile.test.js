import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { LIMITS } from '../../../domain/limits.js';
import { IMPORT_KINDS } from '../../../domain/schemas/imports.js';
import { COLUMNS, template } from '../../src/import/columns.js';
import { readFile } from '../../src/import/readFile.js';

const companyId = randomUUID();

const read = (kind, content, { timeZone = 'Europe/Madrid', ...settings } = {}) =>
  readFile(
    { kind, bytes: Buffer.from(content), companyId, currency: 'EUR', timeZone, settings },
    () => {},
  );

const valuesOf = (...args) => {
  const { entries, summary } = read(...args);
  assert.deepEqual(summary.errors, []);
  return entries.map(({ value }) => value);
};

const errorsOf = (...args) =>
  read(...args).summary.errors.map(({ row, column, code }) => [row, column, code]);

const CLEAN = 'sku,name,unit,qty,min_qty,price\n007,"Válvula, 3 vías €",pcs,1500,2.5,1234.50\n';
const SEMICOLONS =
  'sku;name;unit;qty;min_qty;price\r\n007;Válvula, 3 vías €;pcs;1.500;2,5;1.234,50\r\n';

const SAVED_AS = {
  'semicolons and decimal commas': SEMICOLONS,
  tabs: SEMICOLONS.replaceAll(';', '\t'),
  'a byte order mark': `\ufeff${CLEAN}`,
  'Windows-1252': iconv.encode(SEMICOLONS, 'windows-1252'),
  'UTF-16': iconv.encode(CLEAN, 'utf16-le', { addBOM: true }),
  'old Mac line ends': CLEAN.replaceAll('\n', '\r'),
  'a title and blank rows': `Stock, as counted, 2027\n\n;;;;;\n${SEMICOLONS};;;;;\n\n`,
  'a separator hint': `sep=;\n${SEMICOLONS}`,
  'other headings': CLEAN.replace(/.*/, ' SKU ,Name,UNIT,Quantity,Min Qty,Price (€)'),
  'Spanish headings': CLEAN.replace(/.*/, 'Referencia,Nombre,Unidad,Cantidad,Mínimo,Precio'),
  'a currency sign': SEMICOLONS.replace('234,50', '234,50 €'),
  'a guarded code': CLEAN.replace('007', '"=""007"""'),
  'repeated headings and a total': `${CLEAN}${CLEAN}Total,,,1500,,\n`,
};

for (const [form, content] of Object.entries(SAVED_AS)) {
  test(`a file with ${form} reads like a clean one`, () => {
    const values = valuesOf('stock', content);
    assert.deepEqual(values, valuesOf('stock', CLEAN));
    const [{ sku, name, qty, min_qty, price }] = values;
    assert.deepEqual(
      [sku, name, qty, min_qty, price],
      ['007', 'Válvula, 3 vías €', '1500', '2.5', '1234.5'],
    );
  });
}

test('a short Windows file keeps its ñ, and so does one whose first accent comes late', () => {
  const filler = `${'x'.repeat(150)},1\n`.repeat(3000);
  for (const text of ['', filler].map((rows) => `name,price\n${rows}Revisión de José Muñoz,1\n`)) {
    assert.equal(
      valuesOf('services', iconv.encode(text, 'windows-1252')).at(-1).name,
      'Revisión de José Muñoz',
    );
  }
});

test('a garbled file from abroad, a Mac or DOS is asked about, and ASCII is UTF-8', () => {
  const file = (names, encoding) =>
    iconv.encode(`name;address\n${names.map((name) => `${name};${name} 1`).join('\n')}`, encoding);
  const russian = file(['Иван Петров', 'Ольга Смирнова'], 'windows-1251');
  const czech = file(['Jiří Dvořák'], 'windows-1250');
  const greek = file(['Γιώργος Παπαδόπουλος'], 'windows-1253');
  const polish = file(['Paweł Dąbrowski', 'Łucja Wiśniewska', 'Michał Zieliński'], 'windows-1250');
  const spanish = ['macintosh', 'cp850'].map((encoding) => file(['José Muñoz García'], encoding));
  for (const bytes of [russian, greek, czech, polish, ...spanish]) {
    assert.deepEqual(errorsOf('customers', bytes)[0], [2, 'name', 'wrong_encoding']);
  }
  const units = file(['Meter 6 m³/h, ½" ¿Peña? nº 3ºB'], 'windows-1252');
  assert.deepEqual(errorsOf('customers', units), []);

  assert.equal(read('services', 'name,price\nFlush,1').summary.encoding, 'utf-8');
});

const NAMES_AT_HOME = [
  ['Europe/Prague', 'windows-1250', ['Jiří Dvořák', 'Věra Černá', 'Zdeněk Růžička']],
  ['Europe/Warsaw', 'windows-1250', ['Paweł Dąbrowski', 'Łucja Wiśniewska']],
  ['Europe/Budapest', 'windows-1250', ['Szőke Győző', 'Szűcs Erzsébet']],
  ['Europe/Istanbul', 'windows-1254', ['Ayşe Yılmaz', 'Çağrı Doğan', 'İsmail Şahin']],
  ['Europe/Sofia', 'windows-1251', ['Иван Петров', 'Олга Димитрова']],
  ['Europe/Athens', 'windows-1253', ['Γιώργος Παπαδόπουλος']],
  ['Europe/Madrid', 'windows-1252', ['Niccolò Forlì']],
  ['Europe/Riga', 'windows-1257', ['Jānis Bērziņš', 'Līga Kalniņa']],
  ['Europe/Madrid', 'windows-1252', ['Íñigo Muñoz', 'Ángel Peña de Aýna', 'Pavel Novotný']],
];

for (const [timeZone, encoding, names] of NAMES_AT_HOME) {
  test(`a company in ${timeZone} reads ${names[0]} in ${encoding}`, () => {
    const file = iconv.encode(`name;address\n${names.join(';1\n')};1`, encoding);
    assert.deepEqual(
      valuesOf('customers', file, { timeZone }).map(({ name }) => name),
      names,
    );
  });
}

test('another code page is read when it is named', () => {
  const bytes = iconv.encode('name,price\nŁucja Čović,1\n', 'windows-1250');
  assert.equal(valuesOf('services', bytes, { encoding: 'windows-1250' })[0].name, 'Łucja Čović');
  assert.deepEqual(errorsOf('services', bytes, { encoding: 'utf-8' }), [
    [2, 'name', 'wrong_encoding'],
  ]);
});

test('1.500 is refused unless the file or a setting says which mark it uses', () => {
  const file = 'name;price\nSwap;1.500\n';
  assert.deepEqual(errorsOf('services', file), [[2, 'price', 'ambiguous_number']]);
  assert.deepEqual(errorsOf('services', `${file}A;1,5\nB;2.5`), [[2, 'price', 'ambiguous_number']]);
  assert.equal(valuesOf('services', file, { decimal_mark: 'comma' })[0].price, '1500');
  assert.equal(valuesOf('services', `${file}Check;60.00`)[0].price, '1.5');
});

const withDates = (...dates) =>
  `name;address;type;make;install date\n${dates.map((date, at) => `C${at};Lane;Heat pump;M;${date}`).join('\n')}`;

const datesOf = (...args) =>
  read('customers', ...args).entries.map(({ devices }) => devices[0].value.install_date);

test('dates are read in the spellings of spreadsheets', () => {
  const spellings = [
    ...['2024-03-25', '2024/3/25', '20240325', '2024-03-25 00:00:00', '25/03/2024', '25/3/24'],
    ...['25.03.2024', '25-Mar-24', '25th March 2024', 'March 25, 2024', '25 de marzo de 2024'],
  ];
  assert.deepEqual(
    datesOf(withDates(...spellings)),
    spellings.map(() => '2024-03-25'),
  );
});

test('01/02/2024 is refused unless the file or a setting gives the order', () => {
  const file = withDates('01/02/2024');
  assert.deepEqual(errorsOf('customers', file), [[2, 'install date', 'ambiguous_date']]);
  assert.deepEqual(datesOf(file, { date_order: 'dmy' }), ['2024-02-01']);
  assert.deepEqual(datesOf(withDates('01/02/2024', '3/25/2024')), ['2024-01-02', '2024-03-25']);
});

test('a date that does not exist, or is a bare number, is refused', () => {
  for (const date of ['31/02/2024', '45376', '24-03-25', '5 Smarch 2024']) {
    assert.deepEqual(errorsOf('customers', withDates(date)), [[2, 'install date', 'not_a_date']]);
  }
});

test('errors name the spreadsheet’s own row and heading', () => {
  const file = [
    'Parts',
    'Code,Name,Unit,Unit price',
    '',
    'A,"Two\nlines",pcs,$5',
    'B,,pcs,#REF!',
    '1.23E+11,Seal,pcs,1',
    'C,Seal,pcs,12,50',
    'D,Pump,pcs,1',
    'd,Pump,pcs,2',
  ].join('\n');
  assert.deepEqual(errorsOf('stock', file).sort(), [
    [4, 'Unit price', 'not_a_number'],
    [5, 'Name', 'required'],
    [5, 'Unit price', 'formula_error'],
    [6, 'Code', 'rounded_code'],
    [7, null, 'extra_cells'],
    [9, 'Unit price', 'contradicts_row'],
  ]);
});

test('a fault of the whole file is named', () => {
  const faults = [
    ['', 'missing_columns'],
    ['name,cost\nA,1', 'missing_columns'],
    ['name,price,Precio\nA,1,2', 'repeated_column'],
    ['name,price\n"A,1\nB,2', 'broken_quotes'],
    ['PK\x03\x04\0\0\0\0workbook', 'not_csv'],
    [`name,price\n${','.repeat(LIMITS.importLineLength + 1)}`, 'line_too_long'],
    [`name,price\n${'A,1\n'.repeat(LIMITS.importRows + 1)}`, 'too_many_rows'],
  ];
  for (const [content, code] of faults) {
    assert.deepEqual(errorsOf('services', content), [[null, null, code]]);
  }
});

test('a closing total is not a service, and unknown columns are reported', () => {
  const { entries, summary } = read('services', 'name,price,notes\nTotal care,5,x\nTotal,5,');
  assert.deepEqual(
    entries.map(({ value }) => value.name),
    ['Total care'],
  );
  assert.deepEqual(summary.ignored_columns, ['notes']);
});

test('every template is read back with all its columns', () => {
  for (const kind of IMPORT_KINDS) {
    for (const language of ['en', 'es']) {
      const { summary } = read(kind, template(kind, language));
      assert.deepEqual(summary.columns, Object.keys(COLUMNS[kind].headings));
    }
  }
});
