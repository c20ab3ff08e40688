import Papa from 'papaparse';
import { LIMITS } from '../../../domain/limits.js';
import { fieldProblem } from '../../../domain/problems.js';
import { FileProblem } from './fileProblem.js';

const TITLE_LINES = 50;

const isBlank = (cell) => cell.trim() === '';

const hasOverlongLine = (text) => {
  for (let start = 0; text.length - start > LIMITS.importLineLength;) {
    const end = text.lastIndexOf('\n', start + LIMITS.importLineLength);
    if (end < start) return true;
    start = end + 1;
  }
  return false;
};

/** The separator of the line that reads most like the headings. A title above may have any. */
const separatorOf = (text, { fieldOf }) => {
  const lines = text.split('\n', TITLE_LINES).map((line) => {
    const { data, meta } = Papa.parse(line.slice(0, LIMITS.noteLength));
    return { separator: meta.delimiter, known: data.flat().filter(fieldOf).length };
  });
  return lines.sort((a, b) => b.known - a.known)[0].separator;
};

/** The rows that hold something, each with the number that a spreadsheet shows beside it. */
const split = (text, delimiter) => {
  const rows = [];
  let row = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Its fast mode would hold every line of the file at once.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      row += 1;
      if (errors.length > 0) throw new FileProblem('broken_quotes', { row });
      if (!cells.every(isBlank)) rows.push({ row, cells });
      if (rows.length > LIMITS.importRows + TITLE_LINES) {
        throw new FileProblem('too_many_rows', { max: LIMITS.importRows });
      }
    },
  });
  return rows;
};

const findHeader = (rows, { required, fieldOf }) => {
  const candidates = rows.slice(0, TITLE_LINES).map(({ cells }, index) => {
    const fields = cells.map(fieldOf);
    return { index, fields, missing: required.filter((field) => !fields.includes(field)) };
  });
  const [best] = candidates.sort((a, b) => a.missing.length - b.missing.length);
  const missing = best?.missing ?? required;
  if (missing.length > 0) throw new FileProblem('missing_columns', { columns: missing.join(', ') });

  const headings = rows[best.index].cells.map((cell) => cell.trim());
  best.fields.forEach((field, position) => {
    const first = best.fields.indexOf(field);
    if (!field || first === position) return;
    throw new FileProblem('repeated_column', {
      first: headings[first],
      second: headings[position],
    });
  });
  return { ...best, headings };
};

// ="007" is how programs stop a spreadsheet from dropping the zeros.
const cellText = (cell = '') => cell.trim().replace(/^="(.*)"$/, '$1');

/** A last row that only sums the others. Left in, it would become a service called Total. */
const isTotal = (values) => {
  const words = Object.values(values).filter((text) => /\p{L}/u.test(text));
  return words.length === 1 && /^((grand |sub)?total(s|es)?|suma?):?$/i.test(words[0]);
};

/**
 * Splits a file's text into `records` of `{ row, values }`, with values by field, as text. A record
 * whose cells cannot be told apart has a `problem` too.
 */
export const readTable = (rawText, columns) => {
  const text = rawText.replace(/\r+\n?/g, '\n');
  if (hasOverlongLine(text))
    throw new FileProblem('line_too_long', { max: LIMITS.importLineLength });
  const rows = split(text, separatorOf(text, columns));
  const { index, fields, headings } = findHeader(rows, columns);
  const used = [...fields.entries()].filter(([, field]) => field);

  const records = rows
    .slice(index + 1)
    .filter(({ cells }) => !used.every(([at]) => cellText(cells[at]) === headings[at]))
    .map(({ row, cells }) => ({
      row,
      values: Object.fromEntries(used.map(([at, field]) => [field, cellText(cells[at])])),
      // An unquoted 12,50 between commas has moved every cell after it.
      problem: !cells.slice(headings.length).every(isBlank) && fieldProblem('extra_cells'),
    }));
  if (records.length > 0 && isTotal(records.at(-1).values)) records.pop();
  if (records.length > LIMITS.importRows) {
    throw new FileProblem('too_many_rows', { max: LIMITS.importRows });
  }
  return {
    records,
    headingOf: Object.fromEntries(used.map(([at, field]) => [field, headings[at]])),
    ignored: headings.filter((heading, at) => heading && !fields[at]),
  };
};
