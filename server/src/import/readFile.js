import { isEncodingAssumed } from '../../../domain/schemas/imports.js';
import { cellReader } from './cells.js';
import { COLUMNS } from './columns.js';
import { decode } from './decode.js';
import { entryCollector } from './entries.js';
import { FileProblem } from './fileProblem.js';
import { readTable } from './table.js';

const SAMPLE_ROWS = 10;
const SHOWN_ERRORS = 100;
const SHOWN_CHARACTERS = 200;

const shortened = (text) => text?.slice(0, SHOWN_CHARACTERS) ?? null;

const EMPTY = {
  rows: 0,
  faulty_rows: 0,
  encoding: null,
  columns: [],
  ignored_columns: [],
  sample: [],
};

const read = ({ kind, bytes, companyId, currency, timeZone, settings }, onProgress) => {
  const { text, encoding } = decode(Buffer.from(bytes), timeZone, settings.encoding);
  const { records, headingOf, ignored } = readTable(text, COLUMNS[kind]);
  const isCodePageAssumed = isEncodingAssumed(encoding, settings.encoding);
  const readCells = cellReader(records, { ...settings, currency, isCodePageAssumed });
  const { entries, add } = entryCollector(kind, companyId);
  const columns = Object.keys(headingOf);
  const sample = [];
  const errors = [];
  let errorCount = 0;
  let faultyRows = 0;

  records.forEach(({ row, values, problem }, index) => {
    const cells = readCells(values);
    const { tidied, problems } = add(row, cells.values);
    const found = problem
      ? [{ row, column: null, ...problem }]
      : Object.entries({ ...problems, ...cells.problems }).map(([field, fault]) => ({
          row,
          column: headingOf[field] ?? field,
          ...fault,
        }));
    errorCount += found.length;
    if (found.length > 0) faultyRows += 1;
    errors.push(...found.slice(0, SHOWN_ERRORS - errors.length));
    if (index < SAMPLE_ROWS) {
      const shown = columns.map((field) => [field, shortened(tidied[field])]);
      sample.push({ row, ...Object.fromEntries(shown) });
    }
    onProgress(index + 1, records.length);
  });

  const summary = {
    rows: records.length,
    encoding,
    columns,
    ignored_columns: ignored.slice(0, SHOWN_ERRORS).map(shortened),
    sample,
    faulty_rows: faultyRows,
    error_count: errorCount,
    errors,
  };
  return { entries, summary };
};

/** Reads and checks a file, without the database. Gives its `entries`, and a `summary` for people. */
export const readFile = (job, onProgress) => {
  try {
    return read(job, onProgress);
  } catch (error) {
    if (!(error instanceof FileProblem)) throw error;
    return { entries: [], summary: { ...EMPTY, error_count: 1, errors: [error.entry] } };
  }
};
