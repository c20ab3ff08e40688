import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { installApp } from './install.js';
import { APP, ROOT, succeeds } from './run.js';
import { buildWebApp } from './webBuild.js';

// Each suite gives `{ passed, failed, skipped }`, and a `note` if it could not run at all.

const RESULTS = join(ROOT, 'test-results');
const REPORT = join(RESULTS, 'report');

const testFiles = (...folders) =>
  folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((file) => file.endsWith('.test.js'))
      .map((file) => join(folder, file)),
  );

/** A runner that dies counts as a failure, whatever its report says. */
const counted = async (args, options, readReport) => {
  mkdirSync(RESULTS, { recursive: true });
  rmSync(REPORT, { force: true });
  const succeeded = await succeeds(process.execPath, args, options);
  const counts = existsSync(REPORT) ? readReport(readFileSync(REPORT, 'utf8')) : {};
  return { ...counts, failed: counts.failed || Number(!succeeded) };
};

const nodeTests = (files, { env, concurrency = availableParallelism() } = {}) =>
  counted(
    [
      ...['--test', `--test-concurrency=${concurrency}`],
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${REPORT}`],
      ...files,
    ],
    { env },
    (tap) => {
      const count = (name) => Number(new RegExp(`^# ${name} (\\d+)`, 'm').exec(tap)?.[1] ?? 0);
      return {
        passed: count('pass'),
        failed: count('fail') + count('cancelled'),
        skipped: count('skipped'),
      };
    },
  );

export const SUITES = {
  server: async () => {
    await buildWebApp();
    return nodeTests(testFiles('domain/test', 'server/test'));
  },

  postgres: async () => {
    const { skipWithoutPostgres, startPostgres } =
      await import('../../server/test/support/postgres.js');
    const note = skipWithoutPostgres();
    if (note) return { skipped: 1, note };
    const cluster = await startPostgres();
    const env = { TEST_POSTGRES_URL: cluster.url };
    return nodeTests(testFiles('server/test/api'), { env }).finally(cluster.stop);
  },

  app: async () => {
    await installApp();
    return counted(
      ['node_modules/jest/bin/jest.js', '--json', `--outputFile=${REPORT}`],
      { cwd: APP },
      (json) => {
        const { numPassedTests, numFailedTests, numPendingTests } = JSON.parse(json);
        return { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests };
      },
    );
  },

  browser: async () => {
    const { skipWithoutChromium } = await import('../../e2e/support/chromium.js');
    const note = skipWithoutChromium();
    if (note) return { skipped: 1, note };
    await buildWebApp();
    return nodeTests(testFiles('e2e'), { concurrency: 1 });
  },

  package: () => nodeTests(testFiles('scripts/test')),
};
