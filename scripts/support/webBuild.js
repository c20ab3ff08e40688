import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { exportApp } from './expo.js';
import { APP, ROOT } from './run.js';

const WEB = join(ROOT, 'server/web');
const STAMP = '.sources';
const NOT_SOURCES = /^(\..*|node_modules|test|generated|dist|android|ios)$/;
const COMPRESSIBLE = /\.(js|mjs|css|html|json|wasm|ttf|svg|ico)$/;

const filesUnder = (folder, leftOut) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !leftOut?.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path, leftOut) : path;
    });

const sourcesHash = () => {
  const hash = createHash('sha256');
  const sources = [APP, join(ROOT, 'domain')].flatMap((folder) => filesUnder(folder, NOT_SOURCES));
  for (const file of [import.meta.filename, ...sources.sort()]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
};

const precompress = async (file) => {
  const bytes = readFileSync(file);
  // The top quality takes half a minute on Skia's WebAssembly alone.
  const params = { [constants.BROTLI_PARAM_QUALITY]: file.endsWith('.js') ? 11 : 9 };
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
  writeFileSync(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
};

/** Builds the web app into server/web, unless what is there was built from the same sources. */
export const buildWebApp = async () => {
  const hash = sourcesHash();
  const stamp = join(WEB, STAMP);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === hash) return;

  const draft = join(APP, 'dist/web');
  await exportApp('Building the web app (a minute or two)', draft, ['--platform', 'web']);
  console.error('Compressing the web app…');
  const files = filesUnder(draft).filter((file) => COMPRESSIBLE.test(file));
  await Promise.all(files.map(precompress));
  writeFileSync(join(draft, STAMP), hash);
  rmSync(WEB, { recursive: true, force: true });
  renameSync(draft, WEB);
};
