import { execFile, execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findProgram, freePort, skipWithout } from './programs.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const LOG_TAIL = 4000;

/** The folder that holds PostgreSQL's server programs, if this machine has them. */
const findPostgres = () => {
  if (process.env.POSTGRES_BIN) return process.env.POSTGRES_BIN;
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const newestFirst = versions.sort((a, b) => b - a).map((v) => join(DEBIAN_VERSIONS, v, 'bin'));
  const initdb = findProgram(['initdb', 'initdb.exe'], newestFirst);
  return initdb && dirname(initdb);
};

/** A test's `skip` option: false, or why it cannot run. */
export const skipWithoutPostgres = () =>
  skipWithout(
    findPostgres(),
    'PostgreSQL was not found. Install it (apt install postgresql), or set POSTGRES_BIN to the folder that holds initdb',
  );

/** Makes an empty database in the cluster at this address, and gives its own address. */
export const createDatabase = async (clusterUrl) => {
  const name = `test_${randomBytes(8).toString('hex')}`;
  const client = new pg.Client(clusterUrl);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, clusterUrl).href;
};

// PostgreSQL refuses to run as root.
const clusterOwner = () => {
  if (process.getuid?.() !== 0) return null;
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOfNobody('-u'), gid: idOfNobody('-g') };
};

/** A throwaway cluster on loopback. `pause` and `resume` take it down and up with its data. */
export const startPostgres = async () => {
  const folder = mkdtempSync(join(tmpdir(), 'boiler-service-pg-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const asOwner = { cwd: folder, ...owner };
  const program = (name) => join(findPostgres(), name);

  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  const access = ['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'];
  const storage = ['--pgdata=data', '--encoding=UTF8', '--locale=C', '--no-sync'];
  await promisify(execFile)(program('initdb'), [...access, ...storage], asOwner);
  const port = await freePort();
  writeFileSync(
    join(folder, 'data', 'postgresql.auto.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nmax_connections = 300\n`,
  );

  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  let end;
  // Not through pg_ctl, whose server would outlive a Ctrl-C.
  const resume = () =>
    new Promise((resolve, reject) => {
      const stdio = ['ignore', 'ignore', 'pipe'];
      const server = spawn(program('postgres'), ['-D', 'data'], { ...asOwner, stdio });
      const ended = once(server, 'exit');
      end = (signal) => {
        server.kill(signal);
        return ended;
      };
      let said = '';
      server.stderr.on('data', (text) => {
        said = `${said}${text}`.slice(-LOG_TAIL);
        if (said.includes('ready to accept connections')) resolve();
      });
      ended.then(() => reject(new Error(`PostgreSQL did not start:\n${said}`)), reject);
    });

  await resume();
  return {
    url,
    createDatabase: () => createDatabase(url),
    pause: () => end('SIGINT'),
    resume,
    stop: () => end('SIGQUIT').then(() => rmSync(folder, { recursive: true })),
  };
};
