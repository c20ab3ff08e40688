import { inviteByEmail, inviteUrl } from '../../src/accounts/invites.js';
import { buildApp } from '../../src/app.js';
import { migrate, openDatabase } from '../../src/database/index.js';
import { Problem } from '../../src/problem.js';
import { sampleEmail } from './firm.js';

const BEFORE_HANDLER = {
  401: () => Promise.reject(new Problem('not_signed_in')),
  409: () => Promise.reject(new Problem('order_closed')),
  // Nothing answers, so the caller's own timeout ends the request.
  timeout: (reply) => reply.hijack(),
  portal: (reply) => reply.type('text/html').send('<html><h1>Sign in to the Wi-Fi</h1></html>'),
};

/** Routes and hooks that exist only here, so that no release can be told to fail. */
const addTestSwitches = (app) => {
  let faults = [];
  const addRoute = (path, handler) => app.post(path, { config: { access: 'public' } }, handler);

  addRoute('/test/companies', async () => {
    const invite = await inviteByEmail(app.db, { email: sampleEmail() });
    return { email: invite.email, invite_url: inviteUrl(app.publicUrl(), invite) };
  });
  addRoute('/test/faults', async ({ body }) => ({ count: faults.push({ times: 1, ...body }) }));
  addRoute('/test/faults/clear', async () => (faults = []));

  app.addHook('preHandler', async (request, reply) => {
    const armed = faults.find(
      ({ method = request.method, path, times }) =>
        times > 0 && method === request.method && new RegExp(path).test(request.url),
    );
    if (!armed || request.url.startsWith('/test/')) return;
    armed.times -= 1;
    request.raw.losesReply = armed.fault === 'lost_reply';
    return BEFORE_HANDLER[armed.fault]?.(reply);
  });
  app.addHook('onSend', async (request) => {
    if (request.raw.losesReply) request.socket.destroy();
  });
};

/** The real server with the test switches, in memory unless a `databaseUrl` is given. */
export const startTestServer = async ({ databaseUrl } = {}) => {
  const db = await openDatabase({ databaseUrl });
  await migrate(db);
  const fastifyOptions = { forceCloseConnections: true, logger: { level: 'error' } };
  const app = buildApp({ db, publicUrl: () => url, fastifyOptions });
  addTestSwitches(app);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, db, stop: () => app.close().then(() => db.destroy()) };
};
