import { execFile, execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { findProgram, freePort, skipWithout } from './programs.js';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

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
  const run = (program, ...args) =>
    promisify(execFile)(join(findPostgres(), program), ['--pgdata=data', ...args], {
      cwd: folder,
      ...owner,
    });

  const password = randomBytes(16).toString('hex');
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  await run(
    'initdb',
    ...['--username=postgres', '--pwfile=password', '--auth=scram-sha-256'],
    ...['--encoding=UTF8', '--locale=C', '--no-sync'],
  );
  const port = await freePort();
  writeFileSync(
    join(folder, 'data', 'postgresql.auto.conf'),
    `port = ${port}\nlisten_addresses = '127.0.0.1'\nunix_socket_directories = ''\nmax_connections = 300\n`,
  );

  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  const resume = () => run('pg_ctl', 'start', '--wait', '--log=log');
  const pause = () => run('pg_ctl', 'stop', '--wait', '--mode=fast');
  await resume();
  return {
    url,
    createDatabase: () => createDatabase(url),
    pause,
    resume,
    restart: () => pause().then(resume),
    stop: () =>
      run('pg_ctl', 'stop', '--wait', '--mode=immediate').finally(() =>
        rmSync(folder, { recursive: true }),
      ),
  };
};
