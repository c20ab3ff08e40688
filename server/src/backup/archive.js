import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { pipeline as pipeAll } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { OperatorError } from '../operatorError.js';

// A backup is gzipped JSON lines: a header, then for each table `{ table, columns }` followed by one
// array for each row, and last `{ sha256 }` of all the lines before it. Bytes are `{ base64 }`.

const FORMAT = 'boiler-service backup';
const VERSION = 1;
const CHUNK_LENGTH = 256 * 1024;
const LONGEST_LINE = 64 * 1024 * 1024;

export const encodeRow = (values) =>
  values.map((value) => (Buffer.isBuffer(value) ? { base64: value.toString('base64') } : value));

export const decodeRow = (values) =>
  values.map((value) =>
    value?.base64 === undefined ? value : Buffer.from(value.base64, 'base64'),
  );

async function* chunksOf(header, items) {
  const hash = createHash('sha256');
  let chunk = `${JSON.stringify({ format: FORMAT, version: VERSION, ...header })}\n`;
  for await (const item of items) {
    chunk += `${JSON.stringify(item)}\n`;
    if (chunk.length < CHUNK_LENGTH) continue;
    hash.update(chunk);
    yield chunk;
    chunk = '';
  }
  yield `${chunk}${JSON.stringify({ sha256: hash.update(chunk).digest('hex') })}\n`;
}

export const writeArchive = (file, header, items) =>
  pipeAll(
    chunksOf(header, items),
    createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_LENGTH }),
    createWriteStream(file, { flags: 'wx', mode: 0o600, flush: true }),
  );

const damaged = (file) =>
  new OperatorError(`${file} is damaged, or is not a backup. Nothing was restored`);

async function* linesOf(file) {
  const text = pipeline(
    createReadStream(file),
    createGunzip({ chunkSize: CHUNK_LENGTH }),
    () => {},
  ).setEncoding('utf8');
  let rest = '';
  for await (const chunk of text) {
    const lines = chunk.split('\n');
    lines[0] = rest + lines[0];
    rest = lines.pop();
    if (rest.length > LONGEST_LINE) throw damaged(file);
    yield* lines;
  }
  if (rest) throw damaged(file);
}

const checkHeader = (file, { format, version }) => {
  if (format !== FORMAT) throw damaged(file);
  if (version > VERSION) throw newerBackup(file);
};

export const newerBackup = (file) =>
  new OperatorError(`${file} was written by a newer release. Upgrade, then restore it`);

/** Gives the header, then each item. It ends without an error only if the whole file is sound. */
export async function* readArchive(file) {
  const hash = createHash('sha256');
  let isFirst = true;
  let isSealed = false;
  try {
    for await (const line of linesOf(file)) {
      const item = JSON.parse(line);
      if (item === null || isSealed) throw damaged(file);
      if (isFirst) checkHeader(file, item);
      isFirst = false;
      if (item.sha256) {
        if (item.sha256 !== hash.digest('hex')) throw damaged(file);
        isSealed = true;
      } else {
        hash.update(line).update('\n');
        yield item;
      }
    }
  } catch (error) {
    throw error instanceof SyntaxError || error.code?.startsWith('Z_') ? damaged(file) : error;
  }
  if (!isSealed) throw damaged(file);
}
