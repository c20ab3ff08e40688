import { fork } from 'node:child_process';
import { once } from 'node:events';
import { clientFor } from '../../../server/test/support/client.js';
import { foundFirm } from '../../../server/test/support/firm.js';

/**
 * Gives a test file the real server, on an in-memory database, as a child process. `newFirm()`
 * founds a company on it, and `fault({ method, path, fault, times })` makes requests fail.
 */
export const withStandIn = (env) => {
  let child;
  const standIn = {
    url: undefined,
    newFirm: (company) => foundFirm(standIn.url, { company }),
    fault: (fault) => clientFor(standIn.url).post('/test/faults', fault),
  };

  beforeAll(async () => {
    child = fork(require.resolve('../../../server/test/support/standIn.js'), {
      execArgv: [],
      env: { ...process.env, ...env },
    });
    [{ url: standIn.url }] = await once(child, 'message');
  });
  afterEach(() => clientFor(standIn.url).post('/test/faults/clear'));
  afterAll(() => child.kill());

  return standIn;
};
