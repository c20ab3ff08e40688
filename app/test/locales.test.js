import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import en from '../locales/en';
import es from '../locales/es';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );

const placeholdersByKey = (texts) =>
  Object.fromEntries(
    flatten(texts).map(([key, text]) => [key, [...new Set(text.match(/{{\w+}}/g))].sort()]),
  );

test('English and Spanish have the same keys, with the same placeholders', () => {
  expect(placeholdersByKey(es)).toEqual(placeholdersByKey(en));
});

test('every key that the code spells out has a text', () => {
  const known = new Set(flatten(en).map(([key]) => key.replace(/_(zero|one|other)$/, '')));
  const source = join(__dirname, '../src');
  const used = readdirSync(source, { recursive: true })
    .filter((file) => /\.jsx?$/.test(file))
    .flatMap((file) => [...readFileSync(join(source, file), 'utf8').matchAll(/\bt\(\s*'([^']+)'/g)])
    .map(([, key]) => key);

  expect(used.length).toBeGreaterThan(0);
  expect(used.filter((key) => !known.has(key))).toEqual([]);
});
