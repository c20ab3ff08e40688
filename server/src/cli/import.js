import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { LIMITS } from '../../../domain/limits.js';
import { isEncodingAssumed } from '../../../domain/schemas/imports.js';
import { contextOf } from '../database/writes.js';
import { describeError, importFile } from '../import/importFile.js';
import { OperatorError } from '../operatorError.js';
import { chosenCompany } from './companies.js';
import { withProgress } from './progress.js';
import { assertStoreExists, openStore } from './store.js';

const STORING = 'Storing (if this is cut off, the server finishes it)';

const readWithinLimit = async (file) => {
  const bytes = await buffer(createReadStream(file, { end: LIMITS.importBytes }));
  if (bytes.length <= LIMITS.importBytes) return bytes;
  throw new OperatorError(`${file} is larger than ${LIMITS.importBytes / 2 ** 20} MiB. Split it`);
};

const refusal = ({ errors, error_count: count }) => {
  const more = count > errors.length ? [`and ${count - errors.length} more`] : [];
  const lines = ['Nothing was imported.', ...errors.map(describeError), ...more];
  if (errors.some(({ code }) => code.startsWith('ambiguous'))) {
    lines.push('--decimal-mark, --date-order and --encoding say how the whole file is to be read.');
  }
  return new OperatorError(lines.join('\n  '));
};

const outcome = (kind, report, preview) => {
  const added =
    kind === 'customers'
      ? `customers: ${report.customers_created}, devices: ${report.devices_created}`
      : `${kind === 'stock' ? 'items' : 'services'}: ${report.created}`;
  const verb = preview ? 'Would add' : 'Added';
  return `Rows read: ${report.rows} (${report.encoding}). ${verb} ${added}. Rows already there: ${report.unchanged}.`;
};

export const importCsv = async (kind, file, options) => {
  const { preview, encoding, decimalMark, dateOrder } = options;
  const bytes = await readWithinLimit(file);
  assertStoreExists(options);
  const db = await openStore(options);
  const context = contextOf(db, await chosenCompany(db, options.company), null);

  const settings = { preview, encoding, decimal_mark: decimalMark, date_order: dateOrder };
  const report = await withProgress(`Reading ${file}`, (onProgress) =>
    importFile(context, kind, bytes, settings, {
      onReading: onProgress,
      onStoring: (done, total) => onProgress(done, total, STORING),
    }),
  );
  await db.destroy();

  if (report.ignored_columns.length > 0) {
    console.error(`These columns are not imported: ${report.ignored_columns.join(', ')}`);
  }
  if (isEncodingAssumed(report.encoding, encoding)) {
    console.error(
      `The file is not Unicode, so ${report.encoding} was assumed. If that gives wrong letters, name another with --encoding`,
    );
  }
  if (report.error_count > 0) throw refusal(report);
  if (preview) console.table(report.sample);
  console.log(outcome(kind, report, preview));
};
